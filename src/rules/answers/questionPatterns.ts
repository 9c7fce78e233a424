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
  '^what (?:food |else )?do (?:i|we) (?:still )?need$',
  'spesa|comprare',
]);

export const OVERDUE = matchAny([
  'overdue|past due|behind (?:on|with)|(?:have|did) (?:i|we) miss(?:ed)?',
  'in ritardo|scadut[aeio]',
]);

export const CHORES = matchAny([
  '(?:household )?chores?|housework|(?:a?round|in) the house|(?:house|household|diy|odd) jobs',
  'faccende',
]);

export const OUTSTANDING = matchAny([
  'outstanding|unfinished|pending|tasks?|jobs|errands?|to[ -]?dos?',
  'needs? (?:doing|to be done|to get done)|(?:havent (?:i|we)|not) done',
  'da fare|devo fare|attivita',
]);

export const UPCOMING = matchAny([
  'coming up|upcoming|appointments|whats (?:on|next|due)$|what is (?:on|next|due)$',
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
export const LOCATION = /\b(?:wheres?|whereabouts|dove)\b|在哪|どこ/;
export const LAST_DONE =
  /\bwhen (?:did|was|were)\b|\bhow long (?:ago|since)\b|\blast (?:time|done)\b|^(?:did|have) (?:i|we)\b|ultima volta/;
export const NEXT_DUE =
  /\b(?:whens?|quando|due|next)\b|\b(?:what|which) (?:time|day|date)\b|什么时候|いつ/;

/** Rewrites possessive and Italian dates into the English that the date reader knows. */
export const DATE_REWRITES: [RegExp, string][] = [
  [/\b(today|tonight|tomorrow|weekend|(?:this|next) week)s\b/, '$1'],
  [/\b(?:my|our) (week|weekend)\b(?! (?:on|after))|(?:any )?\b(weekend)(?= plans)/, 'this $1$2'],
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
