// Words that show whether a statement with a date plans anything.
import { defineNouns, defineWords } from './lexicon';

/** Words that report a change to an earlier plan. Such a clause creates nothing. */
export const CANCELLATIONS = defineWords(`
cancelled, canceled, called off, not happening, no longer, no need, dont need, never mind, nevermind
isnt happening, not coming, isnt coming, arent coming, isnt on, cant come, cant make
fell through`);

/** Words of a standing fact, in which a day or a time is information and not an appointment. */
export const FACT_CUES = defineWords(`
password, passcode, code is, pin, combination, favourite, favorite, opening hours, hours are, is open
are open, is called, named, the name of, name is, usually, normally, tends to, quietest, busiest, cheaper, cheapest, best time
loves, likes, hates, prefers, lasts, ratio, personal best, used to, always, never, sometimes, idea`);

const MEASURED_VALUES =
  'temp|temperature|fever|bp|pressure|pulse|glucose|sugars?|sats|weight|height|reading|mileage|odometer';

/** A value and the time at which it was read: "temp 38.4 at 7am". See `findPattern`. */
export const LOGGED_MEASUREMENT = new RegExp(
  `\\b(?:${MEASURED_VALUES}) (?:: |of )?\\d\\S* (?:/ \\d+ )?<time> $`,
);

/** Events that nobody can plan. */
export const MILESTONES = defineNouns(
  'first step, first word, first tooth, first smile, first frost, first snow',
);

/** At the start of a clause with no verb, these judge something that is over. */
export const VERDICTS = defineWords(`
lovely, great, brilliant, amazing, wonderful, fantastic, fab, awful, terrible, horrible, rough, bad, nice
beautiful, gorgeous, delicious, worst, what a, such a, so proud, thanks for, thank you for
good, fun time, long day, tough, excellent, perfect, miserable, dreadful, stressful, exhausting
glorious, magical`);

const REPORTING_VERB_SOURCE = 'said, rang, called, phoned, texted, emailed, messaged, wrote';

export const REPORTING_VERBS = defineWords(REPORTING_VERB_SOURCE);

/** Words that let a verb in the past announce a later date: "got tickets", "said 3 May". */
export const ANNOUNCEMENT_CUES = defineNouns(`${REPORTING_VERB_SOURCE}
ticket, seat, table, slot, place, appointment, appt, invite, invitation, letter, deposit, told, asked
offered, signed up, forgot, remembered, realised, realized, heard`);

/** "No swimming" and "swimming's off". It applies only to a clause that names an event. */
export const EVENT_CANCELLATION = /^no (?!school )|(?:^\S+s| is| are) off $/;

export const PAST_AUXILIARIES = defineWords('was, were, had');

export const FUTURE_VERBS = defineWords(`
will, going, moving, starting, starts, start, ends, finishes, arriving, arrives, leaving, leaves, back`);
