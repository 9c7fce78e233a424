// Patterns over folded words, each followed by one space. See `findPattern`.
import { splitEntries } from './lexicon';
import { SHOP_NAMES } from './shopping';

/** What the rest of a clause must name: anything, an item, a known product, or one that gets used up. */
type Evidence = 'none' | 'purchasable' | 'product' | 'consumable';

/** Any few words that neither negate the verb after them nor make it a question. */
const SUBJECT =
  '(?:(?!(?:no|not|never|dont|doesnt|didnt|wont|do|does|if|when|what|how) )\\S+ ){0,4}?';
const SPEAKER =
  '(?:(?:i|we|im|were|weve|ive|hes|shes|theyre|theres|there|is|am|are|have|got|all|almost|nearly|completely|totally|currently|clean|fresh|just|about|also|now|getting|looks like|think) ){0,5}';
const TRIP =
  '(?:(?:go|pop|nip|run|stop|swing|head|call) (?:(?:to|by|at|into|in|out|off|past) (?:\\S+ ){0,3})?)';
const BUY = '(?:buy|purchase|restock|stock up on|shop for|shopping for)';
const GET = '(?:get|grab|mind (?:getting|grabbing|buying|picking up))';
const COLLECT = '(?:pick (?:\\w+ )?up|pickup|fetch|bring (?:home|back))';
const USED = '(?:used|finished|ate|eaten|drank|drunk|opened|had)';
const DEPLETED =
  '(?:(?:running|getting|nearly|almost|all|about) (?:low|(?:run )?out|gone|empty|finished|done)|r[ua]n out|gone (?:off|bad|mouldy|moldy)|low)';

function defineCue(evidence: Evidence, source: string) {
  return { evidence, pattern: new RegExp(source) };
}

/** Ways to say that something is to be bought, in order of precedence. */
export const PURCHASE_CUES = [
  defineCue('none', `^${TRIP}?(?:to |and )?${BUY} `),
  defineCue('product', `^${TRIP}(?:for|(?:to|and) (?:${GET}|${COLLECT})) `),
  defineCue('purchasable', '^(?:call and )?(?:re ?|pre ?)?order (?:the |my |our )?'),
  defineCue(
    'purchasable',
    `^(?:${SUBJECT}(?:(?:r[ua]n|running) (?:out of|low on)|low on)|${SPEAKER}(?:out of|outta|short (?:of|on)|no more|(?:down to|on|${USED}) (?:the|our|my) last(?: of the)?)) (?!office|town|control|order|date|bed|here|school)`,
  ),
  defineCue(
    'product',
    `^${SPEAKER}(?:no|(?:hardly|barely|isnt|arent) (?:any|enough|much|many)|not (?:much|many|enough)|(?:dont|do not|havent) (?:have|got)|only (?=(?:\\S+ ){2,6}left )(?:have |got )?(?:one|two|\\d+|a few)(?: \\w+ of)?|down to (?:one|two|\\d+)(?: \\w+ of)?|used up) `,
  ),
  defineCue(
    'consumable',
    `^${SUBJECT}finished (?:off )?the |\\b(?:is|are) (?:empty|finished|gone|off) $`,
  ),
  defineCue('product', `\\b(?:(?:is|are|has|have) )?${DEPLETED} (?:again )?$`),
  defineCue('purchasable', `^(?:go )?${GET} (?:me |us )?`),
  defineCue(
    'product',
    `^${SUBJECT}(?:(?:grown out of|grew out of|outgrown|outgrew) (?:his |her |their |my )?|${USED} (?:all|the last)(?: of)?(?: the)? )`,
  ),
  defineCue('product', `^(?:the )?(?:${splitEntries(SHOP_NAMES).join('|')})s? (?:run |trip )?for `),
  defineCue('purchasable', '^(?:(?:gonna|going to) )?(?:need|could (?:\\w+ly )?(?:do with|use)) '),
  defineCue(
    'product',
    `^${SUBJECT}(?:need(?:s|ing)?|wants?|ask(?:ed|ing) for|would like|could (?:do with|use)|(?:is|are|be|all|almost|\\w+ly) out of) (?!to )`,
  ),
  defineCue(
    'product',
    `^(?:go )?(?:${COLLECT}|(?:(?:dont|mustnt) (?:let me )?forget|remember|forgot)(?: the)?) `,
  ),
  // With a destination that is no list, "add" is a step of a recipe.
  defineCue(
    'product',
    '^(?:add|include) (?!the |.*\\b(?:to|into|in|until|cups?|tb?sp|\\w+spoons?) )',
  ),
];
