// Words for dates and times. Strings with "|" are regular expression alternatives.
import { defineNouns, defineWords } from './lexicon';

/** Indexed as `Date.prototype.getDay` counts: Sunday is 0. */
export const WEEKDAY_PREFIXES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKDAY_NAMES = 'sunday|monday|tuesday|wednesday|thursday|friday|saturday';
export const WEEKDAY_ABBREVIATIONS = 'mon|tues|tue|weds|thurs|thur|thu|fri';
export const AMBIGUOUS_WEEKDAY_ABBREVIATIONS = 'sun|sat|wed';

export const MONTH_NAMES =
  'january|february|march|april|may|june|july|august|september|october|november|december';
export const MONTH_PREFIXES = MONTH_NAMES.replace(/(\w{3})\w*/g, '$1');

export const CARDINAL_WORDS = `zero one two three four five six seven eight nine ten eleven twelve
thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s/);

export const ORDINAL_WORDS =
  `zeroth first second third fourth fifth sixth seventh eighth ninth tenth
eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(
    /\s/,
  );

/** From twenty upwards. */
export const TENS_WORDS = [
  'twenty',
  'thirty',
  'forty',
  'fifty',
  'sixty',
  'seventy',
  'eighty',
  'ninety',
];

/** Each standard spelling with its shorthand and common misspellings. */
export const SPELLING_VARIANTS = {
  tomorrow: 'tmrw|tmr|tmw|tmro|tomoz|tomo|tomoro|tomorow|tommorow|tommorrow|2moro|2morrow',
  tonight: 'tonite|2nite|2night',
  today: '2day',
  tuesday: 'teusday|tusday',
  wednesday: 'wensday|wendsday|wedensday|wednsday',
  thursday: 'thrusday|thurday',
  saturday: 'saterday|satuday',
  february: 'febuary',
  every: 'evry|evey|ev',
  'every day': 'everyday',
  'every night': 'everynight',
  oclock: "o ?['’]? ?clock",
  '20th': 'twentieth',
  '30th': 'thirtieth',
};

export const DAY_PART_WORDS = {
  morning: 'morning|breakfast|1st thing',
  midday: 'lunchtime|lunch time|lunch',
  afternoon: 'afternoon|arvo',
  evening:
    'evening|night|bedtime|bed time|bed|dinnertime|dinner time|dinner|supper|teatime|tea time',
};

/** The first month of each season in the northern hemisphere. */
export const SEASON_MONTHS: Record<string, number> = {
  spring: 3,
  summer: 6,
  autumn: 9,
  fall: 9,
  winter: 12,
};

export const HOLIDAYS = {
  'christmas eve': { month: 12, dayOfMonth: 24 },
  'christmas day': { month: 12, dayOfMonth: 25 },
  christmas: { month: 12, dayOfMonth: 25 },
  'boxing day': { month: 12, dayOfMonth: 26 },
  'new years eve': { month: 12, dayOfMonth: 31 },
  'new years day': { month: 1, dayOfMonth: 1 },
  'valentines day': { month: 2, dayOfMonth: 14 },
  'st patricks day': { month: 3, dayOfMonth: 17 },
  halloween: { month: 10, dayOfMonth: 31 },
  'bonfire night': { month: 11, dayOfMonth: 5 },
  'memorial day': { month: 5, weekdays: [1], weekdayPosition: -1 },
  'labor day': { month: 9, weekdays: [1], weekdayPosition: 1 },
  thanksgiving: { month: 11, weekdays: [4], weekdayPosition: 4 },
};

export const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'CA'];
export const SOUTHERN_REGIONS = ['AU', 'NZ', 'ZA'];

export const ZONE_NAMES =
  'utc|gmt|bst|cet|cest|ist|aest|aedt|nzst|jst|[ecmp][sd]t|(?:eastern|central|mountain|pacific|uk|their|her|his|local) time';

/** Names that contain a calendar word and are no date. */
export const DATE_LOOKALIKES = `black friday|good friday|cyber monday|ruby tuesdays?|tgi fridays?
freaky friday|wednesday addams|sunday (?:roast|best|times|papers?|league|driver)|mail on sunday
saturday night (?:live|fever|takeaway)|saturday (?:job|kitchen)|friday night (?:lights|dinner)
thursday murder club|tuesdays with|happy mondays|today (?:show|programme)|usa today|daily mail
daily (?:show|express|mirror|telegraph)|after 8s|7[ /-]11|24/7|9/11|50/50|20/20|christmas in july
midnight (?:blue|library|feast|snack|sun)|high noon|tomorrow never dies|28 days later|5 a day`.replace(
  /\n/g,
  '|',
);

/** Words that can follow a bare hour. Any other word may be what the number counts. */
export const HOUR_FOLLOWERS = defineWords(`
and, or, but, so, then, to, for, with, at, in, on, about, from, if, because, when, that, is, i, im, we
he, she, they, it, its, the, a, an, my, this, next, every, each, daily, today, tonight, tomorrow, sharp
ish, please, no, not, wait, actually, sorry, make, scratch, remind, set, also, need, dont, instead, um
ok, okay, thanks, before, after, until, starting, there, as, by, can, could, will, have, has, too, again
between, around`);

/** Nouns that show the number before them to be an amount or an address. */
export const COUNTED_NOUNS = defineNouns(`
degree, c, f, fan, percent, %, p, pence, cent, dollar, buck, quid, euro, k, year, yr, month, week, day
hour, minute, min, mile, km, mph, metre, meter, m, cm, mm, inch, foot, feet, ft, stone, psi, bar, point
people, guest, kid, of, each, per, time, star, unit, volt, amp, tablet, pill, dose, size, sleeve, tank
street, st, road, rd, avenue, ave, lane, drive, close, way, court, crescent, terrace, place, boulevard
full, price, off, length, mmol, different, more, other, out of`);

/** Words that show the number after them to be a score, a size, a reading or a reference. */
export const NUMBER_LABELS = defineWords(`
score, scored, won, lost, drew, got, rated, rating, size, ratio, mix, pace, pb, lap, record, pressure
bp, vision, page, chapter, verse, psalm, genesis, romans, proverbs, corinthians, philippians, isaiah
jeremiah, version, model, code, pin, ref, flat, room, apartment, unit, aisle, seat, cost, costs, price
thermostat, dial, setting, temperature, temp, volume, level, weighs, weight, measures, odds`);

/** Subjects that put an hour with no am or pm in the morning. */
export const MORNING_CUES = defineNouns(`
wake, awake, get up, alarm, breakfast, sunrise, fasting, morning, before work
before school`);

/** Subjects that put an hour with no am or pm in the evening. */
export const EVENING_CUES = defineNouns(`
dinner, supper, drinks, pub, bar, bed, bedtime, sleep, movie, film, cinema, concert, gig, theatre
theater, night, evening, babysitter, sitter, fireworks, quiz, restaurant, table, curry, lock up`);

/** Subjects that belong to the working day, for which seven o'clock is in the morning. */
export const DAYTIME_CUES = defineNouns(`
delivery, flight, airport, bus, school, daycare, nursery, drop off, work, shift, surgery, operation, labs
colonoscopy, blood test, blood draw, bloodwork, hospital, builder, engineer, plumber, garage, oil change`);

/** With no single date, these give a place's opening hours: "the tip is shut on Wednesdays". */
export const OPENING_WORDS = defineWords(`
open, opens, closed, closes, shut, shuts, hours, available, close`);
