import { defineNouns, defineWords } from './lexicon';
import { GOODS_HEADS } from './otherProducts';

const MEASURE_SOURCE = `
g, gram, gramme, kg, kilo, kilogram, mg, ml, cl, dl, l, litre, liter, oz, ounce, lb, lbs, pound, pint
quart, gallon, cup, tbsp, tbs, tablespoon, tsp, teaspoon, spoon, spoonful, pinch, dash, splash, knob
handful, sprig, mug, scoop, glug, drizzle`;

export const MEASURES = defineNouns(MEASURE_SOURCE);

export const QUANTITY_WORDS = defineWords(`
a, an, some, more, another, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve
fifteen, twenty, thirty, fifty, hundred, half, dozen, couple, few, several, lots, loads, plenty`);

export const CONTAINERS = defineNouns(`${MEASURE_SOURCE}
bag, bar, block, bottle, box, bunch, can, carton, case, crate, head, jar, jug, loaf, loaves, multipack
pack, package, packet, pair, piece, pot, pouch, punnet, roll, sachet, sack, set, slice, stick, tin
tray, tub, tube, clove`);

/** Words that belong to the product after them. */
export const PRODUCT_MODIFIERS = defineWords(`
the, of, my, our, his, her, their, new, extra, spare, big, large, medium, small, little, mini, baby
fresh, frozen, tinned, canned, dried, dry, smoked, unsmoked, salted, unsalted, sliced, grated, ground
shredded, chopped, minced, diced, cooked, raw, ripe, whole, wholemeal, wholegrain, wheat, semi, skim
skimmed, full, fat, low, free, range, gluten, dairy, lactose, organic, vegan, plain, self, raising
all, purpose, red, green, yellow, white, brown, black, blue, pink, dark, light, diet, sweet, hot, mild
mature, strong, greek, natural, italian, french, sparkling, still, instant, soft, streaky, lean
boneless, skinless, virgin, crunchy, smooth, unsweetened, kids, school, aa, aaa, percent, %, size, good
nice, cheap, decent, rotisserie, deli, roast, sea, spring, granulated, powdered, seeded, dog, cat
mixed, bottled, pickled, flavoured, flavored, coloured, colored, scented, unscented, lined, plastic, wet
mens, womens, ladies, boys, girls, childrens, sports, cheapest, proper, regular, double, single
thick, thin, long, tall, jumbo, giant, wholewheat, multigrain, granary, salty, spicy, toasted
roasted, crushed, stuffed, breaded, crusty, creamy, reduced, nonfat, caster, wild, grey, gray, navy
purple, clear, wooden, metal, electric, rechargeable, disposable, reusable, waterproof, sensitive
antibacterial, non, bio, fitted, padded, distilled, replacement, led, gas, usual, decaf, factor, spf
age, stage, own, brand, any, bigger, smaller, larger, same`);

/** Adjacent products that name one item: any of `modifiers`, then any of `heads`. */
export const PRODUCT_COMPOUNDS = [
  {
    modifiers: defineWords(`
chocolate, vanilla, strawberry, raspberry, blueberry, cherry, lemon, lime, orange, banana, apple, mango
peach, coconut, mint, ginger, cinnamon, almond, walnut, oat, oatmeal, raisin, toffee, fruit, chip, herb
blackcurrant, corn, brandy, sourdough, brioche, plum, grape, cocoa, caramel, hazelnut, pecan, pistachio
peanut, cashew, cranberry, apricot, pumpkin, fig, berry, peppermint, chamomile, onion, potato, olive, pita`),
    heads: defineNouns(`
yogurt, yoghurt, ice cream, tea, tea bag, cookie, biscuit, muffin, bagel, milk, squash, cordial, bread
butter, chip, tortilla, cheesecake, digestive, donut, doughnut, bun, loaf, cider, soda, tomato, scone`),
  },
  {
    modifiers: defineWords(`
beef, pork, lamb, chicken, turkey, veggie, vegetable, salmon, tuna, quorn, gammon, sirloin, ribeye
pepperoni, hamburger, venison`),
    heads: defineNouns(
      'mince, sausage, burger, meatball, steak, pizza, meat, ribs, curry, gravy, jerky, drumstick',
    ),
  },
  {
    modifiers: defineWords(
      'cheese, cheddar, garlic, egg, prawn, rice, butter, chocolate, almond, spinach, mushroom',
    ),
    heads: defineNouns(
      'scone, ravioli, tortellini, quiche, risotto, gnocchi, pastry, shortbread, wafer',
    ),
  },
  {
    modifiers: defineWords('cheddar, parmesan, feta, mozzarella, ricotta, brie, gouda, provolone'),
    heads: defineNouns('cheese'),
  },
  {
    modifiers: defineWords(
      'flour, tortilla, rice, ramen, penne, lasagna, spaghetti, risotto, pita',
    ),
    heads: defineNouns('tortilla, wrap, noodle, chip'),
  },
];

/** Goods that form one name with any singular product before them: "oven cleaner". */
export const GENERIC_HEADS = defineNouns(`${GOODS_HEADS}
cleaner, cartridge, cable, charger, adapter, adaptor, ingredients, supplies, food, treats, pads, powder
wipes, plasters, chew, hanger`);

/** Foods that are named after what they are made of: "tomato soup". */
export const FOOD_HEADS = defineNouns(`
juice, jam, jelly, cake, pie, tart, soup, sauce, oil, paste, puree, stock, stock cube, broth, snack
seasoning, dressing, syrup, vinegar, chutney, dip, seeds, salad, sandwich, roll, pudding, smoothie
extract, essence, molasses`);

/** Finished products, which end a name as surely as a plural does. */
export const FINAL_NOUNS = defineWords(`
milk, bread, butter, juice, jam, jelly, soup, sauce, oil, cereal, lettuce, celery, ketchup, mayo, flour
sugar, water, squash, soda, beer, margarine, shampoo, conditioner, toothpaste, deodorant, bleach, foil
detergent, mince, hummus, granola, pesto, passata, paracetamol, ibuprofen, calpol, liquid, roll`);

export const SHOP_NAMES = `
aldi, amazon, argos, asda, b&q, b&m, best buy, big shop, butcher, co op, coop, corner shop, costco, cvs
dollar store, dollar tree, drugstore, farmers market, food shop, garden centre, garden center, grocery
greengrocer, grocery store, hardware store, heb, home depot, homebase, iceland, ikea, kroger, lidl
lowes, m&s, market, morrisons, ocado, petco, petsmart, pet shop, pet store, poundland, primark, publix
safeway, sainsburys, sams club, screwfix, shop, shopping, store, superdrug, supermarket, target, tesco
trader joes, waitrose, walgreens, walmart, wegmans, whole foods, wickes, wilko, chemist, bakery, deli
ace hardware, albertsons, autozone, bjs, currys, decathlon, dollar general, dunelm, ebay, etsy
farm shop, fishmonger, food lion, halfords, harbor freight, hobby lobby, hobbycraft
holland and barrett, home bargains, john lewis, kohls, liquor store, macys, mall, marks and spencer
matalan, meijer, menards, michaels, newsagent, off licence, office depot, old navy, pets at home
rite aid, shoprite, smyths, spar, sports direct, the range, tj maxx, tk maxx, toolstation
tractor supply, wh smith, winco, chewy, instacart`;

export const SHOPS = defineNouns(SHOP_NAMES);

/** Items that people get, need or order and that go on no shopping list. */
export const NON_PRODUCTS = defineNouns(`
appointment, appt, haircut, hair cut, trim, manicure, pedicure, massage, quote, estimate, taxi, cab
uber, lift, ride, bus, train, flight, job, sleep, rest, nap, break, holiday, vacation, help, advice
answer, reply, refund, receipt, signature, permission, passport, visa, licence, license, permit, cash
money, prescription, refill, repeat, shot, jab, vaccine, test, scan, x ray, mammogram, checkup, referral
check up, results, oil change, service, mot, inspection, recipe, number, address, details, mail, post
parcel, package, dry cleaning, laundry, washing, plumber, electrician, babysitter, sitter, reminder
alarm, alert, time, idea, plan, shower, exercise, work, homework, update, insurance, form, photo, report
instructions, directions, information, info, keys, car wash, tattoo, chance, point, touch, shape, dressed
breakfast, lunch, dinner, bite, coffee with, change, coins, id, proof, packed lunch, volunteers, pe kit
patience, energy, space, room, steam, luck, breath, option, excuse, data, opinion, approval
confirmation, date, decision, response, feedback, clarity, motivation, peace, quiet, hug, walk
workout, lie in, day off, hobby, routine, mortgage, valuation, survey, facial, blowout, highlights
piercing, builder, roofer, tutor, handyman, nanny, childcare, password, code, login, name
certificate, note, letter, copy, measurement, reading, practice, lesson, attention, support, air
life, grip, move on, head start, early night, steps, better, fit, well, started, hold, word, chat
talk, hand, minute, moment, favour, favor, look, think, way, reason, second opinion, quarters, euros
cashback, system, strategy, method, rota, schedule, rule, habit, approach, down
out, day, night, week, weekend, hour, evening, rethink, catch up`);

export const SHOPPING_HEADINGS = defineNouns(`
buy, to get, to order, to pick up, need, needed, supplies, bits, groceries, essentials, boots
pharmacy, party food, christmas food, xmas food, picnic food, food for`);

/** Places from which items are collected and not bought. */
export const COLLECTION_POINTS = defineNouns(
  'dry cleaner, the cleaners, tailor, cobbler, library, from school, from work, lost property, loft, attic',
);

/** Products that are sold by a size, a stage or a grade, which a number after the name gives. */
export const NUMBERED_PRODUCTS = defineNouns(`
nappy, diaper, pampers, huggies, pull ups, formula, baby milk, aptamil, sun cream, suncream, sunscreen
sunblock, vitamin, shoe, boots, trainers, sneakers, wellies, sandals, slippers, cleats, plimsolls, dress
jeans, trousers, pants, shorts, skirt, shirt, leggings, tights, bra, coat, jacket, jumper, pyjamas
pajamas, ink, cartridge, toner, sandpaper, flour, candle, charger, case, hair dye, whisky, whiskey`);
