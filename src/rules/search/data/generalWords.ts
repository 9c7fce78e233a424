// A line lists synonyms, and after ">" the words and markers that suggest them.

/** Relatives. Like names, they narrow a question but are rarely its subject. */
export const PERSON_GROUPS = `
mum, mom, mother, mummy, mommy, mam, mama, mamma
dad, father, daddy, papa
grandma, granny, gran, nan, nana, nanna, grandmother, grammy, nonna, abuela, oma
grandad, granddad, grandpa, grandfather, gramps, nonno, abuelo, opa
grandparent > grandma, granny, gran, nan, nana, grandad, grandpa
parent > mum, mom, dad
mother in law, mil > mum, mom
father in law > dad
aunt, auntie, aunty
sibling > brother, sister
friend, mate, pal, buddy, bestie
`;

export const PERSON_WORDS = `
brother sister uncle cousin niece nephew
`;

/** Properties of a subject, as in "the price of the sofa" and "the piano lesson". */
export const ATTRIBUTE_GROUPS = `
phone number, telephone number, mobile number, cell number, contact number, telephone, contact, #phone > phone, mobile, call, number
phone, mobile, cell, cellphone, cell phone, iphone, smartphone > #phone
number > #phone, ref, reference, account, policy, id
price, cost, fee, charge, rate, fare, tuition, expensive, #price > pay, spend, quote, bill
payment, repayment, instalment, installment, premium > #price, pay, direct debit, autopay
password, passcode, passphrase, pw, pwd, login, log in > code, pin, username
code, pin, combination, combo, passcode > password, lock, padlock, keypad, lockbox
reference, ref, confirmation > tracking, booking
size, measurement, dimensions, measure > wide, width, inch, cm, mm, ft, tall
width, wide > cm, mm, inch
height, tall, high > cm, inch, ft
length, long
weight, weigh, heavy > kg, lb, lbs, stone, pounds
address > street, st, road, rd, avenue, ave, lane, close, postcode, zip, apt, apartment, flat, boulevard, blvd, terrace, crescent
postcode, zip, zip code, postal code > address
colour, shade > paint
dose, dosage > ml, mg, puff, tablet
temperature, temp, degrees > fever, thermostat
brand, model, type, kind, variety
company, provider, supplier, firm, carrier
appointment, appt, checkup, check up, visit, consultation > review
lesson, class, session, practice, training, rehearsal > club
membership, subscription, member > pass
opening hours, opening times, hours > open, shut, close
recipe, #recipes, ricetta, ricette > tsp, tbsp, simmer, bake, ingredients
book, novel, paperback > read, author, library
idea, suggestion, tip, trick, advice
problem, issue, fault, error, wrong, trouble > broken, leak, noise
result, score, mark, grade
expiry, expire, expiration, renewal, renew, run out, lapse, valid > end, due, until
deadline, due, cutoff
email, e mail > gmail, outlook
home, house, flat, apartment
delivery, deliver, arrive, arrival
age, old > born, birthday
job, work, office, employer
meal, dinner, supper > lunch, #recipes
test, exam, examination, assessment > quiz, mot, inspection, spellings
service, servicing, maintenance, tune up > inspection
reading, level
`;

export const ATTRIBUTE_WORDS = `
account amount balance card details id ingredients instructions limit line pressure policy schedule
setting total room serial plan will watch ring
`;

/**
 * Verbs, adjectives, and people whom notes call by name. They affect the order of results, but a
 * match need not contain them.
 */
export const MODIFIER_GROUPS = `
kid, child > boy, girl, son, daughter, twins
husband, hubby, wife, partner, spouse
guest, visitor
baby, newborn, infant, toddler
buy, purchase > order
lend, loan, borrow
hide, stash, conceal
keep, store, stow
fix, repair, mend
change, replace, swap > new
clean, wash, scrub
recommend, suggest, recommendation > say
like, love, enjoy, favourite, prefer > usual, best
hate, dislike > refuse
lose, misplace, missing > leave
call > phone
start, begin
end, finish > expire
shut, close
cancel, call off
return, send back, take back, give back > refund
reserve, reservation, booking
cook, make, bake, prepare > #recipes
live > address, move
owe, pay back, repay > borrow, lend, debt
supply, provide > deliver
unlock, get into, access > code, pin, password, key
upgrade, update
quit, give up > stop
scared, afraid, frightened, fear, terrified, nervous, anxious
help, soothe, calm > calmer
install, fit
big, large > size, inch, cm
small, little
good, great, nice, decent, best, reliable
bad, awful, terrible, avoid, rubbish > rip off, never again
cheap, discount, bargain, half price > sale, offer
spare, extra, backup
usual, usually, normally, regular
collect, pick up, pickup, collection
away, out of town, travelling, traveling > trip, conference
look after, mind, care
increase, rise, go up, gone up, going up
damage, dent, scrape, scratch, crack > broken
`;

export const MODIFIER_WORDS = `
able actually add ahead allow always ask available back believe better bit black blue bring brown
busy carry catch check choose come correct current currently date day decide different drop early
eat enough exact exactly far fast feel few find fine first forget free full give green grey grow
happen hard hear hold hot cold important info information item know last late lately later latest
learn least leave less list local long look lot low main manage may maybe mean meet mention move
name near nearby need never new next normal note often open order own pay per pick pink place
planned play possible quick quite read ready real recent recently red remember remind right run
same save say see seem sell send set show sign soon sort speak spend stay stop supposed sure take
talk tell think time top try turn use wait want way wear well white whole win worth write yellow
today tomorrow tonight yesterday morning afternoon evening night week weekend month year daily
weekly monthly annual yearly spring summer autumn fall winter monday tuesday wednesday thursday
friday saturday sunday january february march april june july august september october november
december two three four five front rear upstairs downstairs outside inside indoor outdoor
accept agree apply attend avoid become blunt cause cheapest clear confirm count deal discuss
easy empty especially expect explain fill finally follow fresh handy healthy include join kill
likely mainly original particular previous probably promise proper receive remove require roughly
simple single special specific strong suitable twice typical urgent useful various warn wet
son daughter boy girl twins family man woman lady guy bloke person
ultima volta salvato serve servono prossimo prossima
`;

/** Topics that change their meaning after another topic: car insurance is not home insurance. */
export const AMBIGUOUS_TOPICS = `
alarm bag bank battery bill bottle box cake certificate charger cream deposit door filter game insurance key
licence light loan lock locker manual meeting meter oil paint party permit pool remote sauce school soup
tax teacher ticket tree trip warranty receipt water
`;
