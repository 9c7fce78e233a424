import { defineNouns, defineWords } from './lexicon';

const TECHNIQUE_SOURCE = `
whisk, stir, simmer, boil, parboil, fry, saute, sear, roast, broil, braise, poach, blanch, knead, sift
dice, chop, grate, marinate, preheat, melt, mix, blend, blitz, mash, drizzle, sprinkle, garnish, season
combine, pour, toss, baste, caramelise, caramelize, deglaze, dissolve, soften, peel, serve, dredge, whip`;

/** Verbs that seldom occur outside a recipe. */
export const TECHNIQUE_VERBS = defineWords(TECHNIQUE_SOURCE);

/** Verbs that start a step of a method. */
export const METHOD_VERBS = defineWords(`${TECHNIQUE_SOURCE}
add, bake, beat, brown the, cook, cool, cover, chill, coat, crack, crush, cut, drain, flip, fold, grease
grill, heat, layer, microwave, place, reduce, refrigerate, remove, rest, rinse, roll out, rub, scoop
shake, slice, soak, spread, steam, strain, top with, transfer, bring to, air fry, cream the, let, put`);

export const SPOON_MEASURES = defineNouns(
  'tbsp, tbs, tablespoon, tsp, teaspoon, cup, pinch, dash, splash, knob, sprig, handful, glug',
);

/** Equipment and wording that are typical of a recipe. */
export const RECIPE_TERMS = defineNouns(`
recipe, ingredient, method, serves, servings, bowl, pan, saucepan, skillet, wok, pot, oven, baking tray
baking sheet, blender, food processor, slow cooker, air fryer, batter, dough, mixture, marinade, gas mark
to taste, until golden, until soft, until tender, until smooth, medium heat, low heat, high heat, finely
thinly, al dente, set aside, each side, chopped, diced, minced, melted, beaten, softened, optional
degrees, minutes, mins, boiling`);

export const INGREDIENT_HEADINGS = defineWords('ingredients, you will need, youll need, you need');
export const METHOD_HEADINGS = defineWords('method, directions, instructions, steps, preparation');

/** After a comma these continue an ingredient: "1 onion, finely chopped". */
export const PREPARATIONS = defineWords(`
chopped, diced, sliced, minced, grated, crushed, peeled, seeded, melted, softened, beaten, drained, cut
rinsed, divided, halved, quartered, cubed, shredded, sifted, finely, thinly, roughly, to taste, optional`);

export const DISHES = defineNouns(`
soup, stew, casserole, curry, chili, chilli, pie, tart, cake, bread, loaf, cookie, biscuit, brownie, dip
muffin, scone, pancake, waffle, crepe, flapjack, crumble, cobbler, pudding, trifle, cheesecake, fudge
salad, slaw, sauce, gravy, dressing, marinade, pesto, salsa, guacamole, hummus, jam, chutney, smoothie
lasagne, lasagna, bolognese, spag bol, carbonara, risotto, paella, pasta, spaghetti, macaroni, noodles
stir fry, fried rice, omelette, omelet, frittata, quiche, taco, fajita, enchilada, burrito, quesadilla
meatloaf, meatball, burger, pizza, roast, bake, traybake, gratin, dal, dhal, korma, biryani, tagine
goulash, chowder, ramen, stroganoff, porridge, oats, granola, dough, icing, frosting, stuffing, toast`);

/** Words that make a question or a remark about food a matter of cooking. */
export const COOKING_TOPICS = defineNouns(`
recipe, ingredient, cook, cooking, cooked, bake, baking, roast, grill, boil, fry, steam, marinate, make
making, prepare, substitute, substitution, swap, instead of, in place of, replace, used for, oven`);
