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

export const MOVE_PATTERNS = [
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:${MOVED})${NEW_TIME}`),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:${MOVED})(?: for|,? now|[,:]) (?<newTime>.+)`),
  matchSentence(`${SPEAKER}(?:${MOVED}|${MOVE}) (?<subject>.+?)${NEW_TIME}`),
  matchSentence(`(?<subject>.+?)(?:'s| is| are)? now (?<newTime>.+?)${OLD_TIME}?`),
  matchSentence(`(?<subject>.+?) (?:is|are) (?<newTime>.+?)(?: now| instead|${OLD_TIME})`),
];

export const WEEKDAY_ONLY =
  /^(?:on )?(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*(?: (?:at )?[\d.:]+ ?(?:[ap]m)?| [a-z]+(?:ing|noon))?$/i;
export const STATED_MERIDIEM =
  /\d ?[ap]\.?m|morning|noon|evening|night|midday|\bin |\b(?:0\d|1[3-9]|2\d)[.:]?\d\d\b/i;

export const CANCEL_PATTERNS = [
  matchSentence(
    `${SPEAKER}(?:cancel(?:l?ed)?|called off|skip(?:ping)?) (?<subject>[^,]+)(?<rest>.*)`,
  ),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?:cancell?ed|called off)(?<rest>\\b.*)`),
  matchSentence(
    "(?<subject>.+?)(?:'s| is| are)(?: off|(?: not|n't|nt) (?:on|happening|going ahead))(?<rest>\\b.*)",
  ),
  matchSentence("(?:there(?:'s| is) )?(?<absence>no) (?:more )?(?<subject>[^,]+)(?<rest>.*)"),
];

export const PERMANENT = /\b(?:no more|for good|any ?more|permanently|from now on)\b/i;

const PAST_VERB =
  '(?:[a-z]+ed|got|bought|did|done|paid|sent|took|taken|gave|given|made|put|fed|rang|wrote|swept|hung|told|found|sold)(?: up| off| out)?';

export const TICK_PATTERNS = [
  matchSentence(`${SPEAKER}(?<verb>${PAST_VERB}|tick off):? (?<subject>.+)`),
  matchSentence(`(?<subject>.+?)${AUXILIARY} (?<verb>${PAST_VERB})(?: now| today| already)?`),
];

export const PURCHASE_VERB = /^(?:got|bought|picked up|grabbed|ordered|purchased|collected)$/i;
export const GENERAL_VERB =
  /^(?:did|done|finished|completed|put(?: out| up)?|sorted(?: out)?|tick(?:ed)? off)$/i;
export const LIST_SEPARATOR = /\s*(?:[,;&+]|\band\b)\s*/i;
export const CIRCUMSTANCE =
  / (?:today|yesterday|already|earlier|too|this morning|just now|(?:from|at) (?:the )?\S+)$/i;

export const UNCERTAIN_SUBJECT =
  /^(?:is|are|was|has|have)\b|\b(?:no|not|never|if|whether|might|maybe|could|should|needs?|must|get|be)\b|n't\b|\b(?:is|has|have|was)nt\b/i;
