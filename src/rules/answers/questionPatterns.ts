// English and Italian patterns for questions that are folded: lower case, without apostrophes.

function matchAny(alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'g');
}

const SHOP =
  'shops?|store|supermarket|tescos?|sainsburys|asda|aldi|lidl|waitrose|morrisons|costco|walmart|target';

export const TO_BUY = matchAny([
  'grocer(?:y|ies)(?: store| run)?|(?:food )?shopping|food shop',
  `(?:food )?(?:from|at|in|to) (?:the )?(?:${SHOP})`,
  '(?:food )?(?:do|should|must) (?:i|we) (?:still )?(?:need to |have to )?buy',
  '(?:need|have|got) to (?:buy|get|pick up)|to buy|needs? buying',
  '(?:are we|am i|have we run|did we run) out of|(?:running )?low on|running (?:low|out)',
  '^what (?:food |else )?do (?:i|we) (?:still )?need$|^do (?:i|we) need anything(?: else)?$',
  '^what(?:s| is| else is) (?:still |left )?on (?:the|our) list$',
  'spesa|comprare',
]);

export const OVERDUE = matchAny([
  'overdue|past due|behind (?:on|with)|(?:have|did) (?:i|we) miss(?:ed)?',
  '(?:whats|what is|anything) late$|(?:am i|are we) late (?:with|on|for)',
  'in ritardo|scadut[aeio]',
]);

export const CHORES = matchAny([
  '(?:household )?chores?|housework|(?:a?round|in) the house|(?:house|household|diy|odd) jobs',
  'faccende',
]);

export const OUTSTANDING = matchAny([
  'outstanding|unfinished|pending|tasks?|jobs|errands?|to[ -]?dos?',
  'needs? (?:doing|to be done|to get done)|(?:havent (?:i|we)|not) done',
  '(?:am i|are we) forgetting|have (?:i|we) forgotten|^what(?:s| is) (?:left|on my list)$',
  '^what (?:should|must|shall) (?:i|we) do(?: next| now)?$',
  'da fare|devo fare|attivita',
]);

export const UPCOMING = matchAny([
  'coming up|upcoming|appointments|whats (?:on|next|due)$|what is (?:on|next|due)$',
  '^what(?:s| is) (?:happening|going on|planned)$|^(?:any|my) (?:reminders|plans|events)$',
  '^what (?:have (?:i|we) got|do (?:i|we) have) on$',
  'in programma|in arrivo|impegni|appuntamenti',
]);

/** Words that ask for a list and do not narrow it. */
export const LIST_FILLER = matchAny([
  'agenda|calendar|diary|schedule[ds]?|plans?|planned|booked|events?|appointments?|reminders?',
  'on (?:deck|tap|the cards|the docket|my plate)|in store',
  'activities|commitments|due|lined up|exciting|special|urgent|kids|children|family|home|house',
]);

/** A question of this form asks for one fact even when it mentions a date or the shopping. */
export const SINGLE_FACT = /^(?:how much|how long|why)\b|\bdid (?:i|we) (?!do|have|miss|run)/;

/** In "what does Ida want for Christmas?" the holiday is a topic and not a date. */
export const HOLIDAY_TOPIC =
  /(?:^|\b(?:for|about|the|our|my) )(?:christmas|xmas|easter|halloween|thanksgiving|valentine|new year)/;

export const OPEN_ENDED = /^(?:what(?! time| day)|any|cosa|che)|\banything\b/;
/** In "what's left this week?" the days that have passed are not meant. */
export const REMAINDER = /\b(?:left|remaining|still|coming up|upcoming)\b/;
export const SAVED_NOTES =
  /^what (?:did|have) (?:i|we) (?:(?:note|save|capture)d?|add(?:ed)?|writ(?:e|ten)|jot(?:ted)?)(?: down)?\b|^(?:show (?:me )?)?(?:my )?(?:notes|memories)\b/;

export const LOCATION = matchAny([
  'wheres?|whereabouts|dove|^find|cant find|cannot find|(?:anyone|you) seen',
  'who(?: has| has got|s got| borrowed) (?:the|my|our)',
  '(?:which|what) (?:drawer|cupboard|cabinet|closet|shelf|box|room) (?:is|are|did|do|has)',
]);
export const CJK_LOCATION = /在哪|どこ/;
/** Verbs that frame a question about a place. An older note must not win by sharing one. */
export const STORAGE_VERB = matchAny([
  'keep|kept|stored?|leave|left|hid(?:e|den)?|stash(?:ed)?|moved?|find|end(?:ed)? up',
]);
export const STATUS =
  /^(?:did|have|has) |^do (?:i|we) (?:still )?need\b|^(?:is|are) .+ (?:on the list|done|paid)(?: yet)?$/;
export const LAST_DONE =
  /\bwhen (?:did|was|were)\b|\bhow long (?:ago|since)\b|\blast (?:time|done)\b|ultima volta/;
export const NEXT_DUE =
  /\b(?:whens?|quando|due|next)\b|\b(?:what|which) (?:time|day|date)\b|^is it .+ day$|^how (?:long|many \w+) (?:until|till)\b|什么时候|いつ/;

/** Rewrites colloquial and Italian dates into the English that the date reader knows. */
export const DATE_REWRITES: [RegExp, string][] = [
  [/\b(today|tonight|tomorrow|weekend|(?:this|next) week)s\b/, '$1'],
  [/\b(?:my|our) (week|weekend)\b(?! (?:on|after))|(?:any )?\b(weekend)(?= plans)/, 'this $1$2'],
  [/\b(is|does|hows) the (week|weekend)\b(?! (?:of|after))/, '$1 this $2'],
  [/\bbetween (.+?) and /, 'from $1 to '],
  [/\b(?:my|our) day(?= look|$)/, 'today'],
  [/\bdopodomani\b/, 'the day after tomorrow'],
  [/\bdomani\b/, 'tomorrow'],
  [/\b(?:oggi|stasera)\b/, 'today'],
  [/\b(?:questo |nel |il )?fine settimana\b/, 'this weekend'],
  [/\b(?:prossima settimana|settimana prossima)\b/, 'next week'],
  [/\bquesta settimana\b/, 'this week'],
  [/\blunedi\b/, 'monday'],
  [/\bmartedi\b/, 'tuesday'],
  [/\bmercoledi\b/, 'wednesday'],
  [/\bgiovedi\b/, 'thursday'],
  [/\bvenerdi\b/, 'friday'],
  [/\bsabato\b/, 'saturday'],
  [/\bdomenica\b/, 'sunday'],
];
