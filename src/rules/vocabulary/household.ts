import { defineNouns } from './lexicon';

const UPKEEP_SOURCE = `
boiler, furnace, hvac, ac, a/c, air con, aircon, air conditioner, air conditioning, heating, heater
thermostat, radiator, stopcock, fuse, fuse box, breaker, meter, smoke alarm, smoke detector, gutter, roof
carbon monoxide, chimney, drain, pipe, tap, faucet, sink, toilet, loo, bathtub, shower head, septic, sump
leak, leaking, dripping, mould, mold, damp, limescale, grout, caulk, washing machine, washer, dryer, lint
tumble dryer, dishwasher, extractor, garbage disposal, water softener, sprinkler, lawnmower, mower, lawn
hedge, fence, decking, plumber, plumbing, electrician, roofer, builder, handyman, decorator, plasterer
carpenter, joiner, locksmith, gardener, landscaper, landscaping, cleaner, housekeeper, exterminator
pest control, contractor, laundry, washing, ironing, dishes, cleaning, housework, chore, hoovering, diy
vacuuming, dusting, mopping, mowing, weeding, gardening, tidying, bin, trash, garbage, rubbish, compost
recycling, garden waste, yard work, skirting board, baseboard, light bulb, lightbulb, filter, paint
cable guy, gas man, gas safety, engineer, technician, repairman, repair man, fitter, installer, tree surgeon
maintenance, scaffolding, power cut, lawn guy, pool guy, movers, painter, glazier, oil tank, water tank
draining, plughole, shower door, shower screen, shower drain, hot water, pilot light, woodworm, flashing
downspout, downpipe, drainpipe, soffit, fascia, cistern, u bend, ballcock, immersion, heat pump
solar panel, circuit, light switch, light fixture, dimmer, weather stripping, draught excluder
double glazing, water butt, water pressure, shutoff valve, shut off valve, crawl space, crawlspace
snowblower, leaf blower, strimmer, weed whacker, pressure washer, roomba, fire extinguisher
co detector, window cleaner, renovation, remodel, decluttering, sweeping, scrubbing, raking, pruning
watering, spring clean, yardwork, mousetrap, key safe`;

/** Fixtures, trades and chores. Any note that mentions one is about the home. */
export const UPKEEP_TERMS = defineNouns(UPKEEP_SOURCE);

/** Rooms and belongings as well. An instruction that mentions one is about the home. */
export const HOME_TERMS = defineNouns(`${UPKEEP_SOURCE}
house, kitchen, bathroom, bedroom, living room, lounge, dining room, spare room, guest room, playroom
hallway, landing, stairs, upstairs, downstairs, attic, loft, basement, cellar, garage, shed, porch, patio
deck, balcony, driveway, yard, backyard, garden, greenhouse, conservatory, pantry, closet, wardrobe
cupboard, cabinet, drawer, shelf, shelves, shelving, counter, worktop, floor, carpet, rug, tile, wall
ceiling, window, door, doorbell, gate, hinge, curtain, blinds, sofa, couch, furniture, mattress, sheets
bedsheet, bedding, the bed, my bed, duvet, towel, linen, clothes, lamp, lights, socket, outlet, fridge
refrigerator, freezer, oven, stove, hob, cooker, microwave, kettle, toaster, crockpot, crock pot, grill
slow cooker, coffee pot, coffee maker, fireplace, hose, grass, plants, houseplant, weeds, the leaves, bush
tree, roses, flower bed, pool, hot tub, pond, the shower, litter, litter box, fish tank, hutch, cage, ants
mice, wasp, bird feeder, the heat, fan, mirror, iron, humidifier
my room, your room, his room, her room, their rooms, utility room, mudroom, sunroom, den, foyer, siding
drywall, banister, railing, latch, doorknob, windowsill, dresser, bookcase, bookshelf, nightstand, crib
cot, tub, vent, duct, wiring, insulation, dehumidifier, generator, gazebo, pergola, trampoline, seedling
shrub, allotment, veg patch, coop, snow, sidewalk, cobweb, junk, clutter, moths, roaches, termite, toys
apartment, nursery room, ensuite, entryway, hall, lawn chair, countertop, backsplash, flooring
laminate, shutters, screen door, skylight, deadbolt, the lock, the locks, letterbox
cushion, pillow, blanket, beds, bunk bed, headboard, armchair, the table, desk, chandelier
picture frame, air purifier, range hood, ice maker, coffee machine, aquarium, orchid
fern, succulent, lavender, hydrangea, flowerbed, planter, mulch, patio furniture, silverware
pots and pans, decorations, tupperware, spice rack, tools, ivy, the light, burglar alarm, wisteria
nettles, brambles`);

/** Paperwork, money and the car. */
export const ADMIN_TERMS = defineNouns(`
due, deadline, expires, expire, expiry, expiration, renews, renewal, runs out, bill, payment, invoice, fee
rent, mortgage, loan, tax, hmrc, irs, bank, credit card, direct debit, budget, pension, refund, paycheck
insurance, policy, warranty, subscription, membership, registration, application, form, paperwork, permit
licence, license, visa, dmv, dvla, mot, oil change, tire, tyre, car service, inspection, homework, essay
assignment, receipt, statement, account, paypal, payroll, lease, contract, claim, rebate
reimbursement, 401k, w2, passport renewal, grooming, groomer, nail trim, car wash, email, rsvp, timesheet
donation, goodwill, charity shop, tuition, savings, isa, ira, benefits, voucher, cheque, fine, notary, dues
smog check, emissions, brakes, mechanic, transcript, reference letter, citation, jury duty, court date
solicitor, lawyer, attorney, accountant, post office, ballot, census, backup, spreadsheet, presentation slides, expenses, resume, cv, errand, dry cleaning, dry cleaner, library book
passport, council tax, parking ticket, meter reading, standing order, overdraft, deposit, premium
deductible, hsa, fsa, fafsa, hoa, escrow, permission slip, consent form, dinner money
power of attorney, debit card, bank card, id card, library card`);

/** Occasions that someone attends. */
export const EVENT_TERMS = defineNouns(`
appointment, appt, meeting, interview, conference, party, birthday, bday, anniversary, wedding, funeral
christening, baptism, graduation, reunion, baby shower, dinner, lunch, brunch, breakfast, coffee with
drinks with, bbq, barbecue, picnic, potluck, playdate, play date, sleepover, date night, concert, gig
recital, rehearsal, performance, show, play, nativity, panto, assembly, disco, prom, fair, fete, festival
parade, cinema, movie, film, theatre, theater, museum, zoo, trip, outing, holiday, vacation, flight, train
game, match, tournament, race, gala, practice, training, lesson, class, club, book club, camp, swimming
swim, football, soccer, rugby, cricket, tennis, netball, basketball, baseball, softball, hockey, golf
volleyball, gymnastics, ballet, dance, karate, judo, yoga, pilates, gym, piano, violin, guitar, choir
scouts, cubs, beavers, church, mass, parents evening, open house, open day, sports day, picture day, exam
orientation, pta, tutor, tutoring, haircut, hairdresser, barber, nails, massage, visit, visiting, coming
meet, attend, event, ceremony, presentation, workshop, quiz, viewing, bake sale, yard sale, school, shift
cookout, get together, gathering, housewarming, reception, fundraiser, retreat, seminar, webinar
audition, tryouts, scrimmage, playgroup, storytime, brownies meeting, guides, rainbows, taekwondo
lacrosse, badminton, athletics, parkrun, marathon, zumba, drama, band, orchestra, cheer, bible study
communion, bar mitzvah, hen do, stag do, happy hour, inset day, field trip, half term, session`);

export const ANNUAL_EVENTS = defineNouns('birthday, bday, b day, anniversary');

/** Beside "birthday", these name one occasion and not the yearly date. */
export const ONE_OFF_TERMS = defineNouns(
  'party, dinner, lunch, meal, drinks, tea, cake, present, gift, card, celebration, trip, treat, bash',
);

/** Words that say that something in the home needs or has had attention. */
export const FAULT_TERMS = defineNouns(`
broken, broke, cracked, loose, stuck, sticking, sticks, jammed, squeaks, squeaky, squeaking, rattling
wobbly, blocked, clogged, dirty, filthy, dusty, mess, messy, smell, stinks, stain, rusty, peeling, noise
overgrown, flickering, blown, not working, stopped working, wont, needs, keeps, could do with, full
cleaned, painted, fixed, repaired, replaced, serviced, fitted, installed, washed, planted, measures
hanging off, falling off, creaking, draughty, sagging, warped, rotten, torn, repainted, decorated
tiled, flooded, snapped, ripped, smashed, shattered, leaked, burst, blew, shrank, melted, rusted`);

/** Phrases that hold a word for the home and are not about it. */
export const HOME_LOOKALIKES = defineNouns(`
next door, the cleaners, dry cleaner, dry cleaning, teeth cleaning, open house, yard sale, garage sale
pool party, car pool, olive garden, tap class, tap dance, face paint, fan club, house party`);

/** Products named after one of these are its contents: "clear the fridge, old milk first". */
export const STORAGE_PLACES = defineNouns(
  'fridge, freezer, cupboard, pantry, drawer, shelf, cabinet',
);
