// Goods other than food, by aisle. See lexicon.ts for the entry format.

/** General nouns that end the names of many goods: "yoga mat", "garlic press". */
export const GOODS_HEADS = `
mat, lock, rack, holder, hook, stand, cover, case, kit, brush, spray, gel, polish, remover
liner, refill, strap, cord, plug, hose, nozzle, pump, blade, knife, knives, fork, spatula, ladle, tongs
grater, peeler, opener, press, colander, sieve, frying pan, saucepan, tray, plates, mugs, flask, thermos
container, basket, organiser, organizer, dispenser, stopper, strainer, protector, guard, sleeve, mount
bracket, frame, lamp, lampshade, rug, doormat, curtains, vase, planter, stool, speaker, keyboard, mouse
monitor, webcam, headset, hard drive, memory card, remote, scale, fan, blender, toaster, kettle
trimmer, clippers, hairdryer, drill, hammer, screwdriver, wrench, pliers, ladder, bolts, rope, string
twine, wire, magnets, labels, clips, pins, needles, yarn, wool, thread, fabric, beads, buttons, diary
planner, puzzle, lego, doll, ball, racket, tent, cooler, suitcase, wallet, handbag, sunglasses, necklace
earrings, bracelet, apron, robe, blouse, outfit, boxers, knickers, trunks, bags, cups, pods, sticks
strips, bars, flakes, mix, spread, fillet, slices, pouches, sachets, paper, card, serum, foundation
caddy, splitter, extender, hamper, airer, topper, insert, attachment, cutter, slicer, scraper, squeegee
plunger, sharpener, lighter, matches, lantern, pillowcase, comforter, tablecloth, coaster, cutlery
chopping board, cutting board, ironing board, insoles, laces, tie, cap, visor, collar, harness, feeder
repellent, softener, thinner, primer, varnish, adhesive, putty, hinges, washers, fuses, granules, cubes
roller, filter, bulb, bottle, bowl, pan, pot, dish, jug, glasses, sheets, gloves, bands, ties, tabs
tablets, capsules, drops, pellets, bites, fingers, twists, wedges, chunks, thins, puffs, shells
tubes, tiles, stakes, canes, nails, anchors, rod, pole, rail, knob, handle, valve, seal, chain, tool
machine, maker, heater, timer, lid, net, trap, bait, killer, wax, dye, solution, fluid, foam, peg
canister, heads, clamp, wipers`;

export const OTHER_PRODUCTS = {
  baby: `
baby food, baby formula, baby milk, baby oil, baby powder, baby shampoo, baby wipe, baby bottle, bib
babygro, diaper, diaper cream, diaper rash cream, dummy, formula, muslin, nappy, nappy bag, nappy sack
nappy cream, onesie, pacifier, pull ups, rusk, sippy cup, sudocrem, teether, teething gel, wet wipe
wipes, pampers, huggies, stroller, pushchair, pram, high chair, car seat, baby gate, baby monitor
aptamil, enfamil, similac, bepanthen, desitin, infacol, gripe water, sleepsuit, teat, breast pad
burp cloth, swaddle, potty, booster seat, swim nappy, swim diaper, water wipes`,
  health: `
advil, aftershave, after sun, antacid, antihistamine, antiseptic, antiseptic cream, aspirin, band aid
bandage, bandaid, benadryl, body wash, bubble bath, calpol, chapstick, claritin, cleanser, cologne
comb, concealer, conditioner, condom, contact solution, contact lens solution, cotton ball, cotton bud
cotton pad, cotton wool, cough drop, cough medicine, cough mixture, cough sweets, cough syrup, floss
dental floss, deodorant, epsom salt, eye drop, eyeliner, face cream, face mask, face wash, fish oil
first aid kit, gauze, gaviscon, hair band, hair dye, hair gel, hair tie, hairbrush, hairspray, lemsip
hand cream, hand sanitiser, hand sanitizer, hand soap, hand wash, ibuprofen, insect repellent, lotion
bug spray, lip balm, lipstick, lozenge, makeup, mascara, melatonin, moisturiser, moisturizer, motrin
mouthwash, multivitamin, nail clipper, nail polish, nail varnish, nurofen, nyquil, pads, painkiller
panty liner, paracetamol, pedialyte, perfume, piriton, plasters, q tip, razor, razor blade, shampoo
sanitary pad, sanitary towel, savlon, shaving cream, shaving foam, shower gel, soap, sun cream, tampon
sunblock, suncream, sunscreen, thermometer, toothbrush, toothpaste, tooth paste, tums, tweezers
tylenol, vaseline, vitamin, zyrtec, head and shoulders, toiletries, strepsils, nit comb, earplug
colgate, sensodyne, listerine, nivea, aveeno, cerave, cetaphil, aquaphor, neosporin, germolene
tampax, vicks, olbas oil, sudafed, mucinex, dayquil, robitussin, flonase, allegra, aleve, excedrin
pepto, pepto bismol, imodium, miralax, rennies, dioralyte, bonjela, voltarol, deep heat, e45
berocca, magnesium, zinc, probiotic, supplement, vitamin c, vitamin d, vitamin e, vitamin b12
vitamin d3, folic acid, cod liver oil, saline, aloe vera, calamine, hydrogen peroxide
rubbing alcohol, witch hazel, micellar water, dry shampoo, detangler, bobby pin, hair bobble
scrunchie, nail file, loofah, flosser, cotton swab, blusher, eyeshadow, reading glasses
pregnancy test, covid test, heating pad, ice pack, hot water bottle, cold medicine, allergy medicine
gummy vitamin, aloe, pantene, tresemme`,
  household: `
air freshener, aluminium foil, aluminum foil, baking paper, battery, bin bag, bin liner, bleach, broom
bucket, bulb, candle, charcoal, cleaner, cleaning supplies, cling film, clingfilm, cloth, coffee filter
descaler, detergent, dettol, dish soap, dishcloth, dishwasher pod, dishwasher salt, dishwasher tablet
dishwasher tab, disinfectant, dryer sheet, duster, dustpan, fabric conditioner, fabric softener, foil
fairy liquid, firelighter, freezer bag, furniture polish, garbage bag, greaseproof paper, hoover bag
kitchen roll, kitchen towel, kleenex, laundry detergent, laundry pod, laundry soap, light bulb, lysol
lightbulb, loo roll, loo paper, mop, napkin, paper cup, paper plate, paper towel, parchment paper, peg
plastic wrap, rinse aid, rubber glove, sandwich bag, saran wrap, scourer, serviette, sponge, tin foil
stain remover, tea light, tea towel, tinfoil, tissue, toilet paper, toilet roll, toilet tissue, tp
toothpick, trash bag, tupperware, vacuum bag, washing liquid, washing pod, washing powder, windex
washing up liquid, wax paper, ziploc, ziploc bag, ziplock bag, tide pod, drain unblocker, straws
surface spray, kitchen spray, clorox, clorox wipes, mouse trap, arm and hammer, kindling, firewood, propane
persil, ariel, lenor, tide, downy, febreze, swiffer, cascade, oxiclean, domestos, harpic, cif
zoflora, viakal, vanish, drano, pine sol, fabuloso, charmin, andrex, brillo, magic eraser, mr muscle
duracell, brita, borax, j cloth, marigolds, lint roller, mothball, fly paper, ant trap
soda crystals, white spirit, night light, fairy lights, christmas lights, bounty, dawn dish soap`,
  pets: `
bird seed, birdseed, bird food, cat food, cat litter, cat treat, cat biscuit, catnip, chew, chew toy
dog biscuit, dog food, dog treat, fish food, flea collar, flea treatment, flea and tick, hamster food
hay, kibble, kitten food, kitty litter, leash, litter, pet food, poo bag, poop bag, puppy food
puppy pad, rabbit food, sawdust, treats, wormer, pet supplies, chicken feed, fat ball, dog bed
whiskas, purina, friskies, fancy feast, dreamies, dentastix, greenies, frontline, milk bone, rawhide
scratching post, mealworm, pee pad, dog lead`,
  other: `${GOODS_HEADS}
adapter, adaptor, backpack, balloon, bedding, belt, binder, birthday card, blanket, blazer, blu tack
boots, bra, cable, calculator, cardigan, cartridge, caulk, charger, christmas card, cleats, coat
compost, costume, crayon, cushion, decoration, dress, drill bit, duct tape, duvet, earbuds, envelope
eraser, extension cord, extension lead, face paint, fertiliser, fertilizer, filler, flashlight, flowers
flip flops, folder, gift, gift card, glitter, glove, glue, glue stick, goggles, grass seed, grout, hat
greeting card, hanger, headphones, helmet, highlighter, hoodie, ice melt, ink, jacket, jeans, jumper
leggings, leotard, lunch box, lunchbox, marker, masking tape, mitten, mulch, notebook, notepad, paint
paint brush, paintbrush, pajamas, pants, pen, pencil, pencil case, pillow, plimsolls, potting soil
presents, printer ink, printer paper, pyjamas, raincoat, ribbon, rucksack, ruler, sandals, sandpaper
scarf, scissors, screws, sealant, seeds, sellotape, sharpie, shin guard, shin pad, shirt, shoe, shorts
shoelace, skirt, sleeping bag, slippers, sneakers, sock, stamps, stapler, sticker, sweater, swim cap
swimsuit, t shirt, tape, tarp, tights, toner, torch, towel, toy, trainers, trousers, umbrella, usb
underwear, uniform, vest, water bottle, wd40, weed killer, wellies, wrapping paper, emulsion, hdmi
screenwash, de icer, antifreeze, wiper blade, phone case, phone charger
dust sheet, wash cloth, cook book, phone mount, drain cleaner, file folder
phone holder, post it notes, index card, poster board
air filter, furnace filter, water filter, groceries, ingredients, supplies, food, zip tie, padlock
present, stamp, petrol, diesel, windshield fluid, washer fluid, motor oil, slug pellet, rock salt
laptop, ipad, printer, router, tv, television, airpods, earphones, power bank, power strip
surge protector, sd card, flash drive, controller, air fryer, microwave, dehumidifier, humidifier
mattress, bookcase, desk, chair, mirror, doorbell, doorstop, shower curtain, shower head
toilet seat, smoke detector, trowel, shovel, spade, secateurs, wheelbarrow, watering can, trellis
topsoil, gravel, cement, plywood, mdf, timber, lumber, dowel, spackle, polyfilla, silicone, epoxy
superglue, undercoat, rawlplug, spanner, allen key, hacksaw, chisel, spirit level, tape measure
velcro, wd 40, coolant, inner tube, scooter, skateboard, frisbee, shuttlecock, mouthguard
gum shield, wetsuit, swimming costume, bathing suit, tracksuit, joggers, sweatpants, sweatshirt
fleece, polo, polo shirt, pinafore, beanie, snowsuit, dressing gown, undies, pjs, crocs, staples
sticky note, post its, paperclip, protractor, felt tip, biro, pritt stick, chalk, play doh
playdough, pipe cleaner, cardstock, whiteboard, jigsaw, board game, colouring book, coloring book
bunting, streamer, confetti, pinata, party favor, party popper, sparkler, tinsel, bauble, wreath
gift wrap, gift tag, tissue paper, bubble wrap, invitations, bouquet, tulips, daffodils
thank you card, get well card`,
};
