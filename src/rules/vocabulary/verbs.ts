import { defineWords } from './lexicon';

const CHORE_VERB_SOURCE = `
clean, deep clean, wash, wash up, tidy, hoover, vacuum, vaccum, mop, sweep, dust, scrub, wipe, polish
iron, fold, mow, weed, rake, prune, strim, repot, plant, sow, dig, fertilise, fertilize, mulch, shovel
declutter, descale, defrost, thaw, unblock, unclog, bleach, disinfect, sanitize, rinse, repaint, sand
varnish, regrout, grout, caulk, recaulk, reseal, bleed, mend, tighten, assemble, unload, empty, hang
pressure wash, power wash, jet wash, straighten up, clear out, winterize, degrease, launder, deadhead
re seal, re grout, re paint, re caulk, re pot, re hang, touch up, rewire, insulate, babyproof, wallpaper
reseed, aerate, edge, dethatch, rewash, redecorate, retile, refinish, steam clean, hose, sanitise
deodorize, air out, winterise, childproof`;

export const CHORE_VERBS = defineWords(
  `${CHORE_VERB_SOURCE}, water, paint, fix, repair, feed, cook`,
);

/** Verbs that start an instruction. */
export const TASK_VERBS = defineWords(`${CHORE_VERB_SOURCE}
activate, add, adjust, air, answer, apologise, apologize, apply, approve, arrange, ask, attach, attend
back up, backup, bake, bath, bathe, begin, book, boil, borrow, bring, brush, build, buy, call, cancel
carry, cash, catch, change, charge, chase, check, choose, chop, claim, clear, close, collect, compare
complain, complete, confirm, congratulate, connect, contact, cook, copy, cover, create, cut, decide
decorate, delete, deliver, deposit, discuss, dispute, do, donate, download, draft, drain, drink, drive
drop, dropoff, dry, dump, eat, edit, email, e mail, enrol, enroll, enter, exchange, exercise, facetime
fax, feed, fetch, figure out, file, fill, finalise, finalize, find, finish, fit, fix, flip, floss
follow up, forward, freeze, gather, get, give, go, grab, hand in, have, help, hem, hide, hire, inflate
inform, inspect, install, invite, invoice, join, keep, label, learn, leave, lend, let, listen, load
lock, log, look, mail, make, marinate, measure, meditate, meet, message, mount, move, nip, notify, oil
open, order, organise, organize, pack, paint, patch, pay, phone, pick, pickup, place, plan, plug, pop
post, practice, practise, pray, preheat, prep, prepare, print, pull, pump, purchase, put, read, rebook
reach out, rearrange, record, recycle, redeem, refill, register, remove, renew, rent, reorder, repair
repay, replace, reply, report, request, reschedule, research, reserve, reset, respond, restock, return
review, revise, ring, rotate, rsvp, run, save, say, scan, schedule, scoop, seal, secure, see, sell, send
service, set, settle, setup, sew, share, sharpen, shave, ship, shop, shred, shut, sign, soak, sort
speak, spray, start, sterilise, sterilize, stop, stretch, strip, study, submit, swap, switch, take, talk
tell, test, text, thank, throw, top up, touch up, track, transfer, treat, trim, try, turn, uninstall
unlock, unpack, unplug, unsubscribe, update, upgrade, upload, use, verify, visit, vote, wake, walk
stain, stack, sync, tie, dispose, rebuild, refit, rehang, rewire
watch, water, wear, weigh, whatsapp, wish, withdraw, work on, work out, wrap, write, stock up, alter
appeal, blow up, bag up, box up, calibrate, chase up, deal with, de ice, deworm
digitise, dismantle, haul, hook up, knit
lubricate, memorise, memorize, nominate, notarize, photocopy, proofread
recharge, reconcile, refinance, reheat, reinstall, rename, resend, restart, resubmit, retrieve
scrape, toss, unfreeze, hand back, hand out, hand over, babysit`);

/** Words before the verb of an instruction. */
export const TASK_LEAD_INS = defineWords(`
need to, needs to, have to, has to, got to, gotta, ought to, must, should, remember to, dont forget to
do not forget to, not to forget to, make sure to, make sure you, make sure i, make sure we, be sure to
dont let me forget to, dont want to forget to, mustnt forget to, forgot to, time to, can you, could you
will you, would you, can we, can someone, want to, would like to, like to, need you to, want you to
like you to, lets, go and, stop and, stop by and, stop to, try and, try to, to, someone please
somebody please, can somebody, could someone, could somebody, can u, could we, had better, id better
wed better, gonna need to, going to need to, supposed to, im supposed to, keep forgetting to
keep meaning to, must not forget to, wanna, dont forget i need to, go ahead and, better
any chance you could, any chance you can, do you think you could, are you able to
would you be able to, be a love and, do me a favour and, do me a favor and, can one of you
could one of you, can anyone`);

const CLAUSE_OPENER_SOURCE = `
need to, i need, we need, i must, i have to, we have to, gotta, remember to, dont forget, must remember
buy, were out of, im out of, were low, oh and, need more, need a new, need new, get more, still need
also need, just need, we still need, we also need, we just need, i also need, i still need
we could use, we could do with, can you, could you, can someone, were nearly out, were almost out
were running, weve run out, we ran out, i ran out, ive run out, running low on, need some, get some
grab some, pick up some, order more, order some, also get, already got, already have, already bought
add, better get, order a, order new, order another, get a new, get another, just get`;

/** The lead-ins that also start a new clause in speech with no punctuation. */
export const CLAUSE_OPENERS = defineWords(CLAUSE_OPENER_SOURCE);

/** Words that end an opening such as "if you pass the shop". */
export const MAIN_CLAUSE_STARTS = defineWords(
  `${CLAUSE_OPENER_SOURCE}, need, get, grab, pick up, call, ring, please`,
);

/** Words that may stand between the start of a clause and its lead-in or verb. */
export const SPEAKER_WORDS = defineWords(`
i, we, id, ill, ive, weve, you, i will, we will, someone, somebody, anyone, we do, i do`);

/** Verbs whose coordinated objects are separate items: "pack shoes and a hat". */
export const DISTRIBUTIVE_VERBS = defineWords('bring, pack, take, pay');

/** Verbs whose objects may be products that nobody has to buy. */
export const CARRYING_VERBS = defineWords(
  'bring, pack, take, put, add, give, send, use, make, cook, freeze',
);

export const LIST_ADDITION_VERBS = defineWords(`
add, put, include, list, place, insert, stick, throw, pop, write, write down, jot down, note, mark
need, want, would like, adding, putting, note down, put down, jot, tack, chuck, bung, toss, enter`);

/** Unlike "put" and "take", these can only mean the list in a sentence that names one. */
export const LIST_EDIT_VERBS = defineWords(`
add, include, remove, delete, erase, cross, take off`);

export const LIST_REMOVAL_VERBS = defineWords('remove, delete, erase, cross, take, get rid of');

/** The words around the entry in "if butter isn't on the list" and "I need flour added to it". */
export const LIST_CHECKS = defineWords(`
check if, see if, if, is, are, make sure that, make sure, do i have, can i have, could i have, can i
could i, may i, would you mind, do you mind, check whether, be sure, ensure, how about
theres, there is, there are`);
export const LIST_PLACEMENTS = defineWords(`
added, put, placed, included, listed, isnt, arent, not, on it, to it, on there, on, needs, go, gets
needs to go, need to go, has to go, should go, can go, goes, should be, needs to be, need to be
is not, are not, yet, instead, already`);

/** Phrases that start with a verb and give no instruction. */
export const NON_INSTRUCTIONS = defineWords(`
do not, do i, do we, do you, have i, have we, have you, have no, thank you for, thank you to, see you
message from, email from, text from, call from, call with, update from, reply from, phone number, drive in
order number, order of, change of, paint colour, paint color, paint in, book recommendation, tell me
lock code, test results, move in date, start date, start time, contact number, sort code, water meter`);
