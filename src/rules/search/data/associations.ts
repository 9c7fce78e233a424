// Objects that people ask about by their purpose or their effect. The format is that of the topics.
export const ASSOCIATION_GROUPS = `
chimney, flue > sweep
fireplace, wood burner, log burner, wood stove > chimney, flue, logs
firewood, logs, kindling
bed, mattress > duvet, headboard, bunk
bedroom > bed, wardrobe
window, glazing > sash, pane, blind
doorbell, buzzer
door > lock, hinge, latch, handle
fence, fencing > gate, panel
deck, decking, patio, terrace
driveway > drive, gravel, tarmac, asphalt
shed, outbuilding, workshop
pool, swimming pool, hot tub, jacuzzi > chlorine
septic, cesspit, sewer, sewage > drain, pumped
water > stopcock, tap, faucet, leak, softener
gas > propane, boiler, meter
thermostat > nest, hive, ecobee
radiator > bleed, valve
solar, photovoltaic > inverter
insulation, draught, draft, draughty, drafty
snow, ice, icy, frost > grit, deicer, snowblower, shovel, plow, scraper
storm, weather > hail, flood, wind, hurricane, tornado
flood, flooding > sump, sandbag
fire > extinguisher, smoke
emergency > first aid, out of hours, poison control
security, burglar, burglary, break in > alarm, cctv, camera
thief, theft, steal, robbery, rob > burglar, police
police, crime > thief
scam, fraud, phishing, hacked
stain, spill > vanish, oxiclean, bicarb, baking soda
smell, odour, odor, stink, pong
noise, noisy, sound > squeak, rattle, buzz, hum, beep, chirp, knock, clunk
renovation, remodel, building work, refit > builder, contractor, extension
glue, adhesive, superglue > epoxy
tape, sellotape, scotch tape
battery > aa, aaa, cr2032
cable, lead, cord, wire > hdmi, usb
speaker, sound system, stereo > sonos, alexa, soundbar
ereader, e reader, kindle
video game, gaming > minecraft, roblox, fortnite, xbox, playstation, nintendo
screen time, parental controls, child lock, kids lock
backup drive, hard drive, usb stick, memory stick, flash drive, thumb drive
cutlery, silverware, flatware > knife, fork, spoon
crockery, dishes, china > plate, bowl, mug
pan, saucepan, skillet, frying pan, pot > cast iron, wok
blender, food processor, liquidiser > nutribullet, vitamix
mixer > kitchenaid, kenwood
tupperware, container, food storage
flask, thermos, water bottle
hat, cap, beanie
glove, mitten, mitt
underwear, undies, knickers, boxers > bra
shirt, t shirt, tee, blouse > collar
suit, tuxedo, tux > jacket, blazer
dress, frock, gown
uniform > blazer, polo, pinafore
tailor, seamstress, alterations > hem
dry cleaner, dry cleaning
cobbler, shoe repair > heel, resole
makeup, make up, cosmetics > foundation, lipstick, mascara, concealer
perfume, fragrance, scent, cologne, aftershave
hen, chicken, chook, poultry > coop
horse, pony, horse riding > stable, farrier
bird > feeder, robin, parrot, budgie, owl, heron, woodpecker, cardinal, hawk
wildlife > fox, hedgehog, deer, badger, raccoon, frog, coyote, squirrel
reptile > lizard, gecko, snake, tortoise, turtle
leash, dog lead > harness, collar
groomer, grooming > clip
weed, weedkiller > dandelion, bindweed, roundup
compost, soil, mulch, manure
potato, spud, tatties
blood thinner, anticoagulant > warfarin, apixaban, eliquis, xarelto, inr
menopause, perimenopause, hormone > hrt, oestrogen, estrogen, hot flush, hot flash
contraception, birth control > coil, iud, pill
depression, antidepressant, mental health, anxiety > sertraline, zoloft, citalopram, lexapro, prozac, therapist
adhd > ritalin, adderall, concerta, vyvanse
special needs, learning support > senco, iep, ehcp, dyslexia, autism
speech > stammer, stutter, lisp
thyroid > levothyroxine, synthroid, tsh
heartburn, reflux, indigestion, antacid > gaviscon, omeprazole, tums
constipation, constipated, laxative > movicol, miralax, lactulose
diarrhoea, diarrhea > imodium, dioralyte
travel sick, car sick, carsick, motion sickness, seasick > dramamine, kwells
cough, croup, bronchitis, chest infection
throat > strep, tonsil, tonsillitis
ear, earache > grommets, hearing
arthritis, joint > knee, hip
bone, fracture > cast, x ray
concussion, head injury > head
cut, wound, graze > stitches, bandage
sting, bite > wasp, bee, mosquito, tick
teething > molar, bonjela, orajel
wean, solids > puree
breastfeed, nursing, lactation > latch, pump
baby milk, formula > aptamil, similac, enfamil
potty, toilet training
carer, caregiver, home help, care worker
care home, nursing home, assisted living
disabled, disability, handicap, accessible, disabled parking > blue badge, wheelchair, placard
walking stick, cane, walker, zimmer, rollator
dentures, false teeth
mouthguard, mouth guard, gumshield, night guard
contact lens, lens > acuvue, dailies, glasses
specialist, consultant > referral, cardiologist, dermatologist, neurologist, ent
smoking, cigarette, vape > nicotine
jog, runner > parkrun, 5 k, 10 k, marathon, pb
yoga, pilates
shop, retailer > amazon, argos, ikea, target, costco
vietnamese > pho, banh mi
thai > pad thai, green curry
korean > kimchi, bibimbap, bulgogi
greek, turkish > gyro, kebab, souvlaki, moussaka, mezze
chippy, chip shop, fish and chips
caretaker, janitor, superintendent, concierge
butcher > meat, turkey, sausage
bakery, baker
spicy, spice > chilli, jalapeno, cayenne
snack, treat
picky, fussy > refuse
sandwich, sarnie, butty, sub
bank holiday, public holiday
debt > loan, owe
aphid, greenfly, blackfly
slug, snail
interest > apr, mortgage
investment, invest, shares, stocks > vanguard, fidelity, isa, fund
college fund > 529
benefits > child benefit, universal credit, medicare, medicaid
inheritance, estate, probate, executor > will
estate agent, realtor, real estate agent
budget, spending
expenses > mileage, receipt, claim
promotion, promoted, appraisal, performance review
shift, rota, roster
cv, resume
maternity, paternity, parental leave
complaint, complain, dispute > ombudsman
vote, election, ballot, polling
toll > ez pass, dart charge
road tax, car tax, vehicle tax
mileage, odometer > miles
engine > oil, cambelt, timing belt, coolant
brake > pads, rotors, discs
crash, collision, prang, fender bender > scrape, dent, bump, rear ended
jump leads, jumper cables
roof box, roof rack, roof bars
currency > euros, dollars, pesos
boat, ferry, sailing > kayak, canoe
theme park, amusement park > disney, legoland, alton towers, six flags
museum, gallery, exhibition
language > spanish, french, german, mandarin, duolingo
english, literacy > spellings, phonics, reading
science > biology, chemistry, physics
report card, school report > grades
award, prize, trophy, medal > certificate, badge, belt, win
bully, tease, picked on
school play, nativity, drama > audition, lines
art, craft > drawing, painting, pottery
playdate, play date, sleepover
invitation, invite, rsvp
nickname, pet name
`;
