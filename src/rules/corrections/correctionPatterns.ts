// Each pattern matches one whole sentence. Hermes supports named groups.

function matchSentence(source: string): RegExp {
  return new RegExp(`^(?:(?:oh|ok|okay|actually|update|fyi|btw)[,:]? )?${source}$`, 'i');
}

const SPEAKER = "(?:(?:i|we|they)(?:'ve|ve| have)? )?(?:just |already |finally )?";
const AUXILIARY = "(?:'s| is| are| was| were| has| have| got)?(?: now| all)?(?: been| being)?";
const DIRECTION = '(?: back| forward| up)?';
const MOVED =
  'moved|moving|changed|rescheduled|postponed|pushed|put back|brought forward|rearranged|rebooked|switched|shifted|delayed|bumped';
const MOVE = 'move|change|reschedule|postpone|push|shift|switch';
const NEW_TIME = `${DIRECTION}(?: from (?<oldTime>.+?))? (?:to|until|till|til) (?<newTime>.+)`;
const OLD_TIME = '(?:,? (?:not|instead of|rather than) (?<oldTime>.+))';
const TIME_START = '(?:(?:on|at|next|this|today|tomorrow|[a-z]{3,6}day)\\b|\\d)';

export const MOVE_PATTERNS = [
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:${MOVED})${NEW_TIME}`),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:${MOVED})(?: for|,? now|[,:]) (?<newTime>.+)`),
  matchSentence(`${SPEAKER}(?:${MOVED}|${MOVE}) (?<subject>.+?)${NEW_TIME}`),
  matchSentence(`(?<subject>.+?)(?:'s| is| are)? now (?<newTime>.+?)${OLD_TIME}?`),
  matchSentence(`(?<subject>.+?) (?:is|are|starts) (?<newTime>.+?)(?: now| instead|${OLD_TIME})`),
  matchSentence('(?<subject>.+?) ?(?:[-=]+>|→) ?(?<newTime>.+)'),
  matchSentence(`(?<subject>.+?) (?<newTime>${TIME_START}.*?)(?: instead|${OLD_TIME})`),
  matchSentence(
    '(?<subject>.+?) (?:is |starts )?(?<newTime>at .+?) (?<oldTime>(?:this|next) week)(?: only)?',
  ),
];

const DURATION =
  '(?<duration>(?:half an|an?|\\d+|one|two|three|four) ?(?:min(?:ute)?|h(?:ou)?r|day|week|fortnight)s?)';

/** Moves that are relative to the entry's own time. */
export const SHIFT_PATTERNS = [
  matchSentence(
    `(?<subject>.+?)${AUXILIARY} (?<direction>(?:${MOVED})${DIRECTION})(?: by)? ${DURATION}`,
  ),
  matchSentence(
    `${SPEAKER}(?:${MOVED}|${MOVE}|bring) (?<subject>.+?) (?<direction>back|forward)(?: by)? ${DURATION}`,
  ),
  matchSentence(
    `(?<subject>.+?)${AUXILIARY}(?: starts| moved)? ${DURATION} (?<direction>later|earlier)`,
  ),
];
export const EARLIER = /earlier|brought forward| up/i;
export const LATER = /later|back|postponed|delayed|pushed$/i;

export const WEEKDAY_ONLY =
  /^(?:on )?(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*(?: (?:at )?[\d.:]+ ?(?:[ap]m)?| [a-z]+(?:ing|noon))?$/i;
export const STATED_MERIDIEM =
  /\d ?[ap]\.?m|morning|noon|evening|night|midday|\bin |\b(?:0\d|1[3-9]|2\d)[.:]?\d\d\b/i;

const PERSON = "(?:(?<person>[a-z]+)(?:'s|'re|'m|'ve| is| are| am| has| have)? )?";
// It tells "not going to the party" from "not going to miss the party".
const EVENT_START =
  "(?=(?:the|my|our|his|her|\\w+'s|\\w{3,}ing)\\b|\\w+(?: (?:today|tomorrow|this|next|on)\\b|$))";

export const CANCEL_PATTERNS = [
  matchSentence(
    `${SPEAKER}(?:cancel(?:l?ed)?|called off|skip(?:ping)?) (?<subject>[^,]+)(?<rest>.*)`,
  ),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:cance?ll?e?d|called off)(?<rest>\\b.*)`),
  matchSentence(`(?<subject>.+?)${AUXILIARY} postponed(?: indefinitely)?(?<rest>,.*)?`),
  matchSentence(
    `${PERSON}(?:(?:not|isn'?t|aren'?t) going|can'?t make)(?: it)?(?: to)? ${EVENT_START}(?<subject>[^,]+)(?<rest>.*)`,
  ),
  matchSentence(
    `${PERSON}(?<ending>stop(?:ped|ping)?|quit|g[ai]ven? up) (?!(?:at|by|for|in|off|on) )(?<subject>[^,]+)(?<rest>.*)`,
  ),
  matchSentence(
    "(?<subject>.+?)(?:'s| is| are)(?: off|(?: not|n't|nt) (?:on|happening|going ahead))(?<rest>\\b.*)",
  ),
  matchSentence("(?:there(?:'s| is) )?(?<absence>no) (?:more )?(?<subject>[^,]+)(?<rest>.*)"),
];

export const PERMANENT = /\b(?:no more|for good|any ?more|permanently|from now on)\b/i;

const PAST_VERB =
  '(?:(?:spoken?|talked) to|[a-z]+ed|got|bought|did|done|paid|sent|took|taken|gave|given|made|put|fed|rang|wrote|swept|hung|told|found|sold)(?: up| off| out)?';

export const TICK_PATTERNS = [
  matchSentence(`${SPEAKER}(?<verb>${PAST_VERB}|tick off):? (?!to )(?<subject>.+)`),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?<verb>${PAST_VERB})(?: now| today| already)?`),
];

const LIST = '(?:the|my|our) (?:shopping )?list';

export const REMOVAL_PATTERNS = [
  matchSentence(
    "(?:(?:i|we) )?(?:(?:don'?t|do not|no longer) need|no need(?: for)?)(?: to (?:buy|get))? (?<subject>.+?)(?: any ?more| after all| now)?",
  ),
  matchSentence(`(?:take|remove|delete|cross) (?<subject>.+?) (?:off|from) ${LIST}`),
];
/** "don't need much milk" and "don't need milk until Friday" keep it on the list. */
export const PARTIAL_NEED = /\b(?:much|many|until|till|yet)\b/i;

/** Maps a past tense to the verb of `ItemStatement`. */
export const VERB_CLASSES: [RegExp, string | null][] = [
  [/^(?:got|bought|picked up|grabbed|ordered|purchased|collected)$/i, 'buy'],
  [/^(?:finished(?: off| up)?|completed|put(?: out| up)?)$/i, 'finish'],
  [/^(?:spoken?|talked) to$/i, 'call'],
  [/^(?:did|done|sorted(?: out)?|tick(?:ed)? off)$/i, null],
];
/** The rest of "got eggs but no milk", which names what was not done. */
export const EXCEPTION = /,? (?:but|except|apart from) .*/i;
export const LIST_SEPARATOR = /\s*(?:[,;&+]|\band\b)\s*/i;
export const CIRCUMSTANCE =
  / (?:today|yesterday|already|earlier|too|this morning|just now|(?:from|at) (?:the )?\S+)$/i;

export const UNCERTAIN_SUBJECT =
  /^(?:is|are|was|has|have)\b|\b(?:no|not|never|if|whether|might|maybe|could|should|needs?|must|get|be|wrong|come back)\b|n't\b|\b(?:is|has|have|was)nt\b/i;
