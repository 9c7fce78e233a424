// Words that show whether a statement with a date plans anything.
import { defineNouns, defineWords } from './lexicon';

/** Words that report a change to an earlier plan. Such a clause creates nothing. */
export const CANCELLATIONS = defineWords(`
cancelled, canceled, called off, not happening, no longer, no need, dont need, never mind, nevermind`);

/** Words of a standing fact, in which a day or a time is information and not an appointment. */
export const FACT_CUES = defineWords(`
password, passcode, code is, pin, combination, favourite, favorite, opening hours, hours are, is open
are open, is called, named, the name of, name is, usually, normally, tends to, quietest, busiest, cheaper, cheapest, best time
loves, likes, hates, prefers, lasts, ratio, personal best, used to, always, never, sometimes, idea`);

/** Before a number, these log a value that was read at the time given. */
export const MEASUREMENTS = defineNouns(`
temp, temperature, fever, bp, pressure, pulse, glucose, sugar, sats, weight, weighs, height, reading
mileage, odometer, score, flow, pb`);

/** Events that nobody can plan. */
export const MILESTONES = defineNouns(
  'first step, first word, first tooth, first smile, first frost, first snow, nosebleed, seizure',
);

/** At the start of a clause with no verb, these judge something that is over. */
export const VERDICTS = defineWords(`
lovely, great, brilliant, amazing, wonderful, fantastic, fab, awful, terrible, horrible, rough, bad, nice
beautiful, gorgeous, delicious, best, worst, what a, such a, so proud, thanks for, thank you for`);

const REPORTING_VERB_SOURCE = 'said, rang, called, phoned, texted, emailed, messaged, wrote';

export const REPORTING_VERBS = defineWords(REPORTING_VERB_SOURCE);

/** Words that let a verb in the past announce a later date: "got tickets", "said 3 May". */
export const ANNOUNCEMENT_CUES = defineNouns(`${REPORTING_VERB_SOURCE}
ticket, seat, table, slot, place, appointment, appt, invite, invitation, letter, deposit, told, asked
offered, signed up, forgot, remembered, realised, realized, heard`);

/** "No swimming" and "swimming's off". It applies only to a clause that names an event. */
export const EVENT_CANCELLATION = /^no (?!school )|(?:^\S+s| is| are) off $/;
