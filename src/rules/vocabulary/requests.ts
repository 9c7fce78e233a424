// Patterns over folded words, each followed by one space. See `findPattern`.
import { defineWords, splitEntries } from './lexicon';
import { SHOP_NAMES } from './shopping';

const COURTESY =
  '(?:(?:hey|hi|please|can|could|would|will|you|u|we|i|id|just|also|like|want|needs?|to|be|make sure|sure|remember|dont forget|kindly|must|help me) ){0,8}';
const CREATE =
  '(?:set|setup|create|make|add|schedule|put|send|give|get|start|need|want|like) (?:up |in |on |me |us |\\w+ (?=an? ))?';
const DESCRIPTION =
  '(?:(?:an?|the|my|another|new|quick|recurring|reoccurring|repeating|calendar|event|wake up) ){0,3}';
const LINK = '(?:to |that |about |of |for |regarding )?';
const WORD_START = '(?:^|\\b)';

function definePattern(alternatives: string[]): RegExp {
  return new RegExp(`${WORD_START}(?:${alternatives.join('|')})`);
}

/** Ways to ask for a reminder. They are no part of what the reminder is about. */
export const REMINDER_REQUEST = definePattern([
  `${COURTESY}(?:${[
    `(?:${CREATE})?${DESCRIPTION}reminders? (?:up |set )?`,
    `(?:${CREATE}|^)${DESCRIPTION}(?:alarm|alert|notification|timer|remind)s? (?!code|clock|is |was |batter|system|engineer)(?:me |us |him |her )?`,
    'remind(?:ed)? (?:me |us )?(?:again |please )?',
    '(?:alert|notify|ping|nudge|warn) (?:me|us|him|her) ',
    'let me know |tell me (?=to )|note to self ',
  ].join('|')})${LINK}`,
]);

export const CALENDAR_REQUEST = definePattern([
  `(?:to|on|in|into) (?:(?:my|the|our|\\w+s) (?:\\w+ )?)?(?:calendar|calender|diary) (?:for |that )?`,
  `${COURTESY}(?:mark (?:my|the) calendar|(?:make|add|create) (?:an? )?(?:new )?(?:calendar entry|event|note)|(?:write|note|jot) down(?= that)) ${LINK}`,
]);

const LIST_NAME =
  '(?:(?:my|the|our|a) (?:(?!to |on |waiting |guest )\\w+ |to do ){0,2}|(?:shopping|grocery|to do|todo) )?(?:list|cart) ';
const LIST_PURPOSE =
  '(?:(?:of (?:things|stuff|items|chores|tasks) )?(?:i (?:need|have) )?to (?:do|buy|get|complete|accomplish) |(?:for|of) (?:shopping|groceries|chores|tasks|reminders|to dos) )?';

export const LIST_REQUEST = definePattern([
  `(?:take|remove|delete|cross|scratch) (?:\\S+ ){1,4}(?:off|from) (?:of )?${LIST_NAME}${LIST_PURPOSE}`,
  `(?:to|on|onto|in|into|for) ${LIST_NAME}${LIST_PURPOSE}`,
  `(?:update |open |bring up |pull up |^)${LIST_NAME}(?:with |needs |to include |should have |(?=(?:and |, )?add ))`,
]);

export const TASK_HEADINGS = defineWords(
  'to do, todo, to dos, todos, task, tasks, job, jobs, chore, chores, errands, admin, checklist, packing, pack, reminders',
);

const SHORTAGE_SUBJECT =
  '^(?:(?:i|we|im|were|weve|ive|am|are|have|all|almost|nearly|completely|totally|currently|just|about|also|now|getting|running|run|ran|looks like|think) ){0,5}';

/**
 * Ways to say that something is to be bought, in order of precedence. `evidence` is what the rest
 * of the clause must show: nothing more, that it names a thing, or that it names a known product.
 */
export const PURCHASE_CUES = [
  {
    evidence: 'none',
    pattern: /^(?:go |call and )?(?:buy|purchase|restock|stock up on|shop for|shopping for) /,
  },
  {
    evidence: 'none',
    pattern: /^(?:go|pop|nip|run|stop|swing|head) (?:to|by|at|into|in) (?:\S+ ){1,3}to buy /,
  },
  {
    evidence: 'product',
    pattern:
      /^(?:go|pop|nip|run|stop|swing|head) (?:to|by|at|into|in) (?:\S+ ){1,3}(?:for|to (?:get|grab|pick up)) /,
  },
  { evidence: 'thing', pattern: /^(?:call and )?(?:re|pre ?)?order (?:the |my |our )?/ },
  {
    evidence: 'thing',
    pattern: new RegExp(
      `${SHORTAGE_SUBJECT}(?:out of|outta|low on|short (?:of|on)|no more|(?:down to|on|used|finished|ate|drank) (?:the|our|my) last(?: of the)?) (?!office|town|control|order|date|bed|here|school)`,
    ),
  },
  {
    evidence: 'product',
    pattern: new RegExp(
      `${SHORTAGE_SUBJECT}(?:(?:theres |there is |there are |got )?no|(?:dont|do not|havent) (?:have|got)|used up) `,
    ),
  },
  {
    evidence: 'product',
    pattern:
      /\b(?:(?:is|are|has|have) )?(?:(?:running|getting|nearly|almost|all) (?:low|out|gone|empty|finished)|run out|low) (?:again )?$/,
  },
  { evidence: 'thing', pattern: /^(?:go )?(?:get|grab) (?:me |us )?/ },
  {
    evidence: 'product',
    pattern:
      /^(?:\S+ ){1,3}(?:grown out of|grew out of|outgrown|outgrew) (?:his |her |their |my )?/,
  },
  { evidence: 'product', pattern: /^(?:\S+ ){0,3}(?:ate|eaten|drank|drunk|used) all (?:of )?the / },
  {
    evidence: 'product',
    pattern: new RegExp(`^(?:the )?(?:${splitEntries(SHOP_NAMES).join('|')})s? for `),
  },
  { evidence: 'thing', pattern: /^(?:need|could do with|could use) / },
  {
    evidence: 'product',
    pattern:
      /^(?:(?!will |dont |not |doesnt )\S+ ){0,3}(?:needs?|wants?|asked for|would like|(?:is|are) (?:out of|low on)) (?!to )/,
  },
  {
    evidence: 'product',
    pattern: /^(?:go )?(?:pick up|pickup|fetch|bring home|(?:dont forget|remember)(?: the)?) /,
  },
] as const;

/** Words that report a change to an earlier plan. Such a clause creates nothing. */
export const CANCELLATIONS = defineWords(`
cancelled, canceled, called off, not happening, no longer, no need, dont need, never mind, nevermind`);

/** Words of a standing fact, in which a day or a time is information and not an appointment. */
export const FACT_CUES = defineWords(`
password, passcode, code is, pin, combination, favourite, favorite, opening hours, hours are, is open
are open, is called, named, the name of, name is, usually, normally, tends to, quietest, busiest, cheaper, cheapest, best time
loves, likes, hates, prefers, lasts, ratio, personal best, used to, always, never, sometimes, idea`);

export const HIGH_PRIORITY_CUES = defineWords(`
urgent, urgently, asap, important, critical, immediately, right away, straight away, overdue
high priority, top priority, must not forget, mustnt forget, do not forget, final notice, last chance`);

export const LOW_PRIORITY_CUES = defineWords(`
not urgent, not important, no rush, no hurry, low priority, someday, some day, eventually, at some point
if theres time, when i get a chance, when you get a chance, when i have time, nice to have`);

/** Words that make a dose optional, so that its reminder waits for the user's confirmation. */
export const OPTIONAL_CUES = defineWords(
  'as needed, if needed, when needed, as required, if necessary, up to, max, maximum, no more than',
);

/** Wording of a letter or a text message that someone else wrote. */
export const MESSAGE_CUES = defineWords(`
dear, hello, hi, this is, confirm, reschedule
please, your, parents, families, residents, pupils, students, reply, regards, sincerely
thank you, thanks, cheers, best wishes, questions, contact, everyone`);

/** The greeting or sender before the news, as in "Dear parents, please note that…". */
export const MESSAGE_LEAD_IN =
  /^(?:(?:dear|hello|hi) (?:\S+ ){0,4}?, |(?:\S+ ){1,7}: (?=(?:\S+ ){3}))?(?:(?:\S+ ){0,6}(?:note|aware|advised|inform you|announce) that )?/;

/** Words that can refer to a date long ago with no year. */
export const HISTORY_CUES = defineWords(
  'born, married, engaged, died, passed, met, moved in, adopted, last, ago',
);

/** A request to buy again whatever was just named. */
export const REPLACEMENT_REQUEST =
  /^(?:\S+ )?(?:needs?|get|buy|order|purchase|grab|pick up|pick) (?:(?:some|more|another|a new|new|one|ones|pair|a replacement|it|them|up|ordered) )*$/;

export const PROHIBITION = /^no (?!more )(?!.* left )/;
