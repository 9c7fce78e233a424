// English function words. Apostrophes are removed before look-up, so "we're" is "were".
import { defineNouns, defineWords } from './lexicon';

export const CONJUNCTIONS = defineWords(`
and, &, +, plus, also, then, as well as, and then`);

export const PREPOSITIONS = defineWords(`
for, from, to, at, in, on, with, about, by, before, after, between, into, onto, under, over, near, off
behind, regarding, during, around, without, until, till, through, via, inside, outside, w/`);

export const DEFINITE_DETERMINERS = defineWords(
  'the, my, our, his, her, their, your, that, those, this, these',
);

export const POSSESSIVES = defineWords('my, our, his, her, their');

export const OBJECT_PRONOUNS = defineWords(`
me, us, him, her, them, it, you, myself, everyone, everybody, someone, somebody, something, everything`);

export const SUBJECT_PRONOUNS = defineWords(`
i, im, ive, ill, we, weve, he, hes, she, shes, they, theyre, theyve, you, youre, its, theres`);

export const PARTICLES = defineWords(`
up, out, off, on, in, back, down, away, over, round, through, together, rid, ready, home, to, going`);

export const SUBORDINATORS = defineWords(`
because, cos, cause, since, so, as, if, unless, when, whenever, while, whilst, which, who, where
whether, but, though, although, that, how, what, why`);

export const QUESTION_STARTS = defineWords(`
how, what, whats, which, why, where, who, when is, when does, is, are, does, did, can, could, should
do i, do you, do we, tell me, show me, give me, find me`);

/** Hesitations and courtesies at the start of a clause or an item. */
export const LEADING_FILLERS = defineWords(`
um, umm, uh, uhh, er, erm, ah, oh, ooh, ugh, hmm, ok, okay, alright, right so, so, well, yeah, yes, hey
hi, please, pls, plz, kindly, just, also, and, then, but, plus, maybe, probably, really, still, quickly
actually, anyway, basically, like, finally, first, now, btw, ps, definitely, urgent, urgently, important
asap, as always, alexa, siri, olly, ok google, hey google, i said, i think, i guess, sometime, later
already, by the way, before i forget, while i remember, quick one, one more thing, oh yeah
right then, fyi, honestly, sorry but, what else, let me think, lets see, good news, great news
bad news, possibly, perhaps, obviously, of course, seems, seems like, it seems, apparently
turns out`);

export const TRAILING_FILLERS = defineWords(`
please, pls, thanks, thank you, too, as well, again, okay, ok, also, asap, urgently, urgent, right away
i think, i guess, etc, um, uh, er, erm, for me, sometime, later, though, or something, at some point
oh, instead, no rush, no hurry, not urgent, either, ta, cheers, thx, btw, if you can
if possible, soon, as usual, for sure, would you, will you, could you, can you`);

/** Words left hanging at the end of a clause once its date is removed. */
export const DANGLING_WORDS = defineWords(`
and, or, but, so, then, is, are, was, be, will be, its, it is, at, for, by, from, of, the, a, an, to
until, before, around, starting, is on, are on, is scheduled, are scheduled, is booked, this, that
is now, moved, has moved, has been moved, rescheduled`);

export const PRESENT_VERBS = defineWords(`
is, are, am, isnt, arent, has, have, will, wont, shall, can, cant, cannot, must, should, need, needs
im, its, hes, shes, theyre, theres, ill, due, going, coming, comes, starts, start, begins, ends, opens
closes, finishes, expires, renews, runs, arrives, arriving, leaves, leaving, goes, gets, lands, wants
visiting, staying, be, seems, looks, likes, loves, hates, keeps, lives, works, takes, costs, says
means, prefers, owes, does, doesnt, dont, collects, resumes, reopens, moves, flies, plays, returns
live in, live under, live on, belong, belongs, fits, uses, wears, eats, drinks, contains, tastes
knows, thinks, ive got, weve got`);

export const IRREGULAR_PAST_VERBS = defineWords(`
was, wasnt, were, werent, had, did, didnt, went, came, saw, took, gave, made, paid, bought, brought
sold, sent, spent, lost, found, won, ran, swam, ate, drank, slept, woke, fell, broke, met, spoke, rang
wrote, drove, flew, rode, sang, threw, caught, felt, began, forgot, heard, kept, built, dug, hung, wore
got, left, lent, fed, born, done, said, told, sat, beat, blew, froze, grew, taught, used to, been, last
hit, hurt, quit, bitten, stung, became, held, hid, shook, stole, stood, tore, understood, knew
thought, drew, chose, bled, burnt, fought, learnt, spilt, swept, overslept, withdrew, gone, seen
eaten, taken, given, burst, shrank, sank, slid, sprang, swore, swung, lit, dealt, leapt, bent, crept
shone, outgrew, overheard, undid, redid, rebuilt, couldnt, wouldnt, hadnt, overran, overcame
overtook, misread`);

/** Past forms that arrange something for a later date, and adjectives that end in "ed". */
export const NON_PAST_WORDS = defineWords(`
booked, rebooked, scheduled, rescheduled, arranged, rearranged, planned, moved to, postponed, confirmed
invited, reserved, expected, supposed, needed, required, closed, reminded, notified, alerted, promised
agreed, hundred, tinned, canned, shredded, skimmed, red, bed, shed, wed, fred, ted, ned, jared, ahmed
mohammed, alfred, mildred, med, got to, ive got, weve got, has got, have got, shes got, hes got
volunteered, registered, enrolled, pencilled, penciled, slated`);

/** After these words a past form is a participle or an adjective: "will be closed", "the used car". */
export const PARTICIPLE_CUES = defineWords(`
is, are, be, being, get, gets, getting, needs, need, the, a, an, my, our, some, of, with, for, and`);

export const NEGATIONS = defineWords('no, not, never, dont, do not, cant, cannot, wont, without');

/** A full stop after one of these does not end a sentence. */
export const ABBREVIATIONS = defineWords(
  'dr, mr, mrs, ms, st, prof, appt, approx, vs, tel, ext, ave, rd, jr, sr, tbsp, tsp, oz, lb, lbs',
);

export const PEOPLE = defineNouns(`
mum, mom, mummy, mommy, mother, dad, daddy, father, parent, nan, nana, nanny, gran, granny, grandma
grandad, granddad, grandpa, grandmother, grandfather, son, daughter, kid, child, children, boy, girl
twins, baby, husband, wife, partner, brother, sister, aunt, aunty, auntie, uncle, cousin, niece, nephew
friend, neighbour, neighbor, boss, family, team, group, grandson, granddaughter, teacher, coach`);

/** Phrases with which a speaker replaces what they have just said. */
export const CORRECTION_MARKERS = defineWords(`
no wait, wait no, no sorry, sorry no, actually no, no actually, i mean, i meant, make that, make it
scratch that, scrap that, strike that, or rather, correction, change that to, no no, sorry, oops
never mind, actually not, actually forget, actually skip, thats wrong, my mistake, my bad
i lie, tell a lie`);

export const CORRECTION_FILLERS = defineWords(`
no, wait, actually, hang on, hold on, rather, um, uh, er, erm, oh, its, it is, thats, lets say, lets do
lets, say, maybe, better, nope, i think, well, hmm, or`);

/** Verbs that describe a state, and not what will happen. */
export const STATE_VERBS = defineWords(`
is, are, am, im, its, hes, shes, theyre, isnt, arent, has, have, seems, looks, feels, feel, feeling
gets, keeps, takes, sleeps, wakes, can, cant, doesnt, dont, flowers, blooms, worse, better, best
lovely, beautiful, gorgeous, nice, great, good, amazing, awful, terrible, rough, tired, exhausted, proud
does, works, costs, sells, serves`);

/** Wording for what tends to happen at some hour, which needs no reminder. */
export const HABIT_VERBS = defineWords(`
keeps, sleeps, wakes, naps, seems, gets really, gets very, gets too, gets so, gets hot, gets dark, best
gets busy, gets the sun, comes on, turns on, turns off, kicks in, is set, worse, worst, quiet, busy, reads
come on, kick in, switches on, switches off, sunrise, sunset`);

/** No word of these lexicons is part of an item's name. */
export const FUNCTION_WORDS = [
  CONJUNCTIONS,
  PREPOSITIONS,
  DEFINITE_DETERMINERS,
  OBJECT_PRONOUNS,
  SUBJECT_PRONOUNS,
  PARTICLES,
  SUBORDINATORS,
  LEADING_FILLERS,
  TRAILING_FILLERS,
  DANGLING_WORDS,
  PRESENT_VERBS,
  IRREGULAR_PAST_VERBS,
  NEGATIONS,
];
