import { defineWords } from './lexicon';

const CHORE_VERB_SOURCE = `
clean, deep clean, wash, wash up, tidy, hoover, vacuum, vaccum, mop, sweep, dust, scrub, wipe, polish
iron, fold, mow, weed, rake, prune, strim, repot, plant, sow, dig, fertilise, fertilize, mulch, shovel
declutter, descale, defrost, thaw, unblock, unclog, bleach, disinfect, sanitize, rinse, repaint, sand
varnish, regrout, grout, caulk, recaulk, reseal, bleed, mend, tighten, assemble, unload, empty, hang
pressure wash, power wash, jet wash, straighten up, clear out, winterize, degrease, launder, deadhead
re seal, re grout, re paint, re caulk, re pot, re hang, touch up, rewire, insulate, babyproof, wallpaper`;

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
watch, water, wear, weigh, whatsapp, wish, withdraw, work on, work out, wrap, write, stock up`);

/** Words before the verb of an instruction. */
export const TASK_LEAD_INS = defineWords(`
need to, needs to, have to, has to, got to, gotta, ought to, must, should, remember to, dont forget to
do not forget to, not to forget to, make sure to, make sure you, make sure i, make sure we, be sure to
dont let me forget to, dont want to forget to, mustnt forget to, forgot to, time to, can you, could you
will you, would you, can we, can someone, want to, would like to, like to, need you to, want you to
like you to, lets, go and, stop and, stop by and, stop to, try and, try to, to`);

/** The lead-ins that also start a new clause in speech with no punctuation. */
export const CLAUSE_OPENERS = defineWords(`
need to, i need, we need, i must, i have to, we have to, gotta, remember to, dont forget, must remember
buy, were out of, im out of, were low, oh and, need more, need a new, need new, get more`);

/** Words that may stand between the start of a clause and its lead-in or verb. */
export const SPEAKER_WORDS = defineWords(
  'i, we, id, ill, ive, weve, you, i will, we will, someone',
);

/** Verbs whose coordinated objects are separate items: "pack shoes and a hat". */
export const DISTRIBUTIVE_VERBS = defineWords('bring, pack, take, pay');

export const LIST_ADDITION_VERBS = defineWords(
  'add, put, include, list, place, insert, stick, throw, pop, write, write down, jot down, note, mark, need, want, would like',
);

export const LIST_REMOVAL_VERBS = defineWords('remove, delete, erase, cross, take, get rid of');

/** The words around the entry in "if butter isn't on the list" and "I need flour added to it". */
export const LIST_CHECKS = defineWords(
  'check if, see if, if, is, are, make sure that, make sure, do i have',
);
export const LIST_PLACEMENTS = defineWords(
  'added, put, placed, included, listed, isnt, arent, not, on it, to it, on there, on, needs, go, gets',
);

/** Phrases that start with a verb and give no instruction. */
export const NON_INSTRUCTIONS = defineWords(`
do not, do i, do we, do you, have i, have we, have you, have no, thank you for, thank you to, see you
message from, email from, text from, call from, call with, update from, reply from, phone number, drive in
order number, order of, change of, paint colour, paint color, paint in, book recommendation, tell me
lock code, test results, move in date, start date, start time, contact number, sort code, water meter`);
