// A line lists synonyms, and after ">" the words and markers that suggest them.
export const HOME_GROUPS = `
chore, housework, #home, faccende
wifi, wi fi, internet, broadband, wireless > router, modem, network, fibre, fiber, hotspot, hub, xfinity, comcast
online, network > wifi, internet, broadband, router
router, modem > wifi, broadband, hub
tv, television, telly
remote, remote control, clicker, zapper
computer, laptop, pc, macbook, chromebook
ipad, tablet > kindle
headphones, earphones, earbuds, airpods, headset
charger, charging cable, power lead > cable, adapter, usb
adapter, adaptor > plug
printer > ink, toner, cartridge
ink, toner, cartridge > printer
streaming > netflix, disney, hulu, prime, spotify, iplayer
console, games console > xbox, playstation, ps5, nintendo
photo, picture, photograph, pic > album, camera
vacuum, hoover, vacuum cleaner, vac > dyson, roomba
washing machine, washer
dryer, drier, tumble dryer > lint
laundry > washing machine, washer, dryer, detergent, ironing
fridge, refrigerator, icebox > freezer
freezer, deep freeze > defrost
oven, cooker, stove, hob, range, cooktop, stovetop
appliance > fridge, freezer, oven, dishwasher, washer, dryer, washing machine, microwave
slow cooker, crockpot, crock pot > instant pot
barbecue, bbq, barbeque, grill > propane, charcoal
coffee machine, coffee maker, espresso machine > nespresso, keurig
limescale, descale, scale
boiler, furnace > heating, water heater, heater, hvac
heating, heat, central heating, heater > boiler, furnace, radiator, thermostat, hvac
hot water, water heater > boiler, immersion, tank
air conditioning, air conditioner, aircon, air con, ac, a c, hvac, cooling
stopcock, stop tap, shutoff, shut off valve, water main, mains water, water valve, main valve, water off, off the water
fuse box, fusebox, breaker, circuit breaker, breaker box, consumer unit, electrical panel, fuse, trip switch
electricity, electric, power, electrical, leccy > fuse, breaker, socket, outlet, energy, kwh
power cut, outage, blackout > fuse, breaker, torch, flashlight, generator
socket, outlet, plug
energy, utilities > gas, electric, electricity, tariff
torch, flashlight > headlamp, lantern
bulb, lightbulb, light bulb > lamp, led, watt
light, lamp, lighting > bulb
smoke alarm, smoke detector, fire alarm
carbon monoxide, co alarm, co detector
burglar alarm, security system, house alarm, security alarm, alarm system, alarm code
tap, faucet
toilet, loo, lavatory, wc, restroom > bathroom, cistern, flush
bath, bathtub, tub
sink, basin
leak, drip, leaky > flood, burst
blocked, clogged, blockage, clog, unblock, unclog > drain, plunger
damp, mould, mildew, condensation > dehumidifier
gutter, guttering, downpipe, downspout
roof, roofer > slate, shingle
plumber, plumbing > leak, pipe, drain, unblock
electrician, sparky > wiring, rewire, electrical, socket
handyman, odd job man > builder, carpenter
builder, contractor > extension, renovation
carpenter, joiner
decorator, painter
tradesman, tradesperson, tradespeople, tradesmen, workman, workmen, contractor, repairman > plumber, electrician, builder, roofer, handyman, decorator, engineer, carpenter
cleaner, housekeeper, cleaning lady, maid
engineer, technician, tech
pest, vermin, exterminator, pest control > mouse, rat, ant, wasp, termite, roach, moth
rodent > mouse, rat, squirrel
insect, bug > ant, wasp, bee, moth, spider, mosquito, flea, tick
sofa, couch, settee, sectional
wardrobe, closet
cupboard, cabinet > pantry, closet
dresser, chest of drawers, bureau
nightstand, bedside table, bedside drawer
furniture > sofa, couch, table, chair, bed, wardrobe, desk, dresser, bookcase
curtain, drapes, blind > window
carpet, rug > flooring
floor, flooring > carpet, laminate, tile, vinyl, hardwood
duvet, comforter, quilt > tog, blanket
bedding, linen > sheet, duvet, pillow, blanket, comforter
worktop, countertop, counter
living room, lounge, sitting room, front room, family room, den
loft, attic
cellar, basement
hall, hallway, entryway, corridor, landing
study, home office
paint, emulsion > dulux, farrow, sherwin, behr, benjamin moore, eggshell, matt, gloss, primer
bin, trash, garbage, waste, dustbin, wheelie bin, trash can, rubbish > recycling, compost
dump, landfill, recycling centre, transfer station > tip
tool, diy > drill, hammer, screwdriver, spanner, wrench, ladder, sander, toolbox
spanner, wrench
ladder, stepladder
pressure washer, power washer, jet wash, karcher
key safe, lockbox, lock box, keysafe, key box
lock, padlock > combination
locked out > spare key, locksmith, lockbox, key safe
garden, yard, backyard, gardening > lawn, plant, hedge, fence, shed, patio, weed, prune, bulb, allotment
lawn, grass > mow, mower, turf
mower, lawnmower, lawn mower
strimmer, trimmer, weed whacker, weed eater
sprinkler, irrigation > hose
flower, bloom, bouquet > tulip, rose, daffodil, allium, dahlia, peony, lily, orchid, sunflower, lavender, hydrangea, crocus, geranium, sweet pea, florist
plant, houseplant > orchid, fern, cactus, succulent, monstera, seedling, sow, repot
tree > oak, maple, birch, pine, willow, arborist
hedge, bush, shrub
fertiliser, fertilizer, plant food
neighbour, next door > opposite, across the street, across the road, over the road
decorations, ornaments, baubles, decs > tinsel, fairy lights, wreath, bunting
suitcase, luggage, baggage > carry on, duffel
backpack, rucksack, school bag, book bag
wallet, purse
umbrella, brolly
jewellery > necklace, bracelet, earring, ring, brooch
clothes, clothing, outfit > coat, jacket, dress, shirt, trousers, pants, jumper, sweater, uniform, jeans, shorts, skirt, leggings, hoodie, pyjamas, shoe
jumper, sweater, pullover, sweatshirt > hoodie, cardigan, fleece
coat, jacket, parka, anorak, raincoat
trousers, pants, slacks > jeans, leggings, waist
shoe, footwear > trainers, sneakers, boots, sandals, wellies, cleats, foot
trainers, sneakers, running shoes, tennis shoes, plimsolls
wellies, wellingtons, rain boots
cleats, football boots, studs
swimsuit, swimming costume, bathing suit, trunks, swimwear, cossie
costume, fancy dress, dress up
pyjamas, pjs, jammies
pushchair, buggy, pram, stroller
cot, crib > bassinet, pack n play
nappy, diaper > pull ups, pampers
dummy, pacifier, binky, soother
car seat, booster seat > isofix
teddy, cuddly toy, stuffed animal, soft toy, stuffie, lovey
toy > lego, doll, teddy, puzzle, jigsaw
jigsaw, puzzle
pet, animal > dog, cat, puppy, kitten, rabbit, hamster, guinea pig, vet, kibble, microchip, flea
dog, puppy, pup, pooch > vet, kibble, kennel, leash, groomer, microchip, flea, wormer, heartworm, rabies
cat, kitten, kitty > vet, litter, cattery, microchip, flea
rabbit, bunny > hutch
vet, veterinarian, veterinary, animal hospital
kennels, boarding, dog sitter, pet sitter, cattery
flea, tick > frontline, bravecto, nexgard
worm, wormer, deworm, heartworm
neuter, spay
aquarium, fish tank > goldfish
`;

export const HOME_WORDS = `
airbed alarm balcony bag basket bathroom battery bedroom blender bottle box bucket candle ceiling
chimney clock cushion deck doorbell door drawer driveway drone envelope extinguisher fan filter
fireplace firewood fryer garage gate gazebo glove glue greenhouse hammock hat helmet humidifier
kettle kitchen mailbox manual mattress meter mirror mixer mop pan pond pool porch projector radio
safe scarf scissors sewing shovel shower softener solar speaker stairs stamp suit sump septic tape
telescope binoculars toaster towel trampoline vase wall wallpaper water wetsuit wheelbarrow goggles
`;
