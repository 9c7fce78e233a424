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
mixed, bottled, pickled, flavoured, flavored, coloured, colored, scented, unscented, lined, plastic, wet`);

/** Adjacent products that name one thing: any of `modifiers`, then any of `heads`. */
export const PRODUCT_COMPOUNDS = [
  {
    modifiers: defineWords(`
chocolate, vanilla, strawberry, raspberry, blueberry, cherry, lemon, lime, orange, banana, apple, mango
peach, coconut, mint, ginger, cinnamon, almond, walnut, oat, oatmeal, raisin, toffee, fruit, chip, herb
blackcurrant, corn, brandy, sourdough, brioche, plum, grape, cocoa`),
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

/** Products that form one name with any singular product before them: "tomato soup". */
export const GENERIC_HEADS = defineNouns(`${GOODS_HEADS}
juice, jam, jelly, cake, pie, tart, soup, sauce, oil, powder, paste, puree, stock, stock cube, broth
seasoning, dressing, syrup, vinegar, chutney, dip, seeds, salad, sandwich, roll, pudding, smoothie
cleaner, cartridge, cable, charger, adapter, adaptor, ingredients, supplies, food, treats, pads, snack`);

export const SHOP_NAMES = `
aldi, amazon, argos, asda, b&q, b&m, best buy, big shop, butcher, co op, coop, corner shop, costco, cvs
dollar store, dollar tree, drugstore, farmers market, food shop, garden centre, garden center, grocery
greengrocer, grocery store, hardware store, heb, home depot, homebase, iceland, ikea, kroger, lidl
lowes, m&s, market, morrisons, ocado, petco, petsmart, pet shop, pet store, poundland, primark, publix
safeway, sainsburys, sams club, screwfix, shop, shopping, store, superdrug, supermarket, target, tesco
trader joes, waitrose, walgreens, walmart, wegmans, whole foods, wickes, wilko, chemist, bakery, deli`;

export const SHOPS = defineNouns(SHOP_NAMES);

/** Things that people get, need or order and that go on no shopping list. */
export const NON_PRODUCTS = defineNouns(`
appointment, appt, haircut, hair cut, trim, manicure, pedicure, massage, quote, estimate, taxi, cab
uber, lift, ride, bus, train, flight, job, sleep, rest, nap, break, holiday, vacation, help, advice
answer, reply, refund, receipt, signature, permission, passport, visa, licence, license, permit, cash
money, prescription, refill, repeat, shot, jab, vaccine, test, scan, x ray, mammogram, checkup, referral
check up, results, oil change, service, mot, inspection, recipe, number, address, details, mail, post
parcel, package, dry cleaning, laundry, washing, plumber, electrician, babysitter, sitter, reminder
alarm, alert, time, idea, plan, shower, exercise, work, homework, update, insurance, form, photo, report
instructions, directions, information, info, keys, car wash, tattoo, chance, point, touch, shape, dressed
breakfast, lunch, dinner, bite, coffee with, change, coins, id, proof, packed lunch, volunteers, pe kit`);

export const SHOPPING_HEADINGS = defineNouns(
  'buy, to get, to order, to pick up, need, needed, supplies, bits, groceries, essentials, boots, pharmacy',
);

/** Places from which things are collected and not bought. */
export const COLLECTION_POINTS = defineNouns(
  'dry cleaner, the cleaners, tailor, cobbler, library, from school, from work, lost property, loft, attic',
);
