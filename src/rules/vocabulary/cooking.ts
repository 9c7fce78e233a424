import { defineNouns, defineWords } from './lexicon';

const TECHNIQUE_SOURCE = `
whisk, stir, simmer, boil, parboil, fry, saute, sear, roast, broil, braise, poach, blanch, knead, sift
dice, chop, grate, marinate, preheat, melt, mix, blend, blitz, mash, drizzle, sprinkle, garnish, season
combine, pour, toss, baste, caramelise, caramelize, deglaze, dissolve, soften, peel, serve, dredge, whip
bring to a boil, bring to the boil, turn down the heat, reduce the heat, lower the heat, let the dough`;

/** Verbs that seldom occur outside a recipe. */
export const TECHNIQUE_VERBS = defineWords(TECHNIQUE_SOURCE);

/** Verbs that start a step of a method. */
export const METHOD_VERBS = defineWords(`${TECHNIQUE_SOURCE}
add, bake, beat, brown the, cook, cool, cover, chill, coat, crack, crush, cut, drain, flip, fold, grease
grill, heat, layer, microwave, place, reduce, refrigerate, remove, rest, rinse, roll out, rub, scoop
shake, slice, soak, spread, steam, strain, top with, transfer, bring to, air fry, cream the, let, put
shape, arrange, brush with, stuff, spoon over, squeeze, mince the, toast the, warm, prepare, leave to, wrap in`);

export const SPOON_MEASURES = defineNouns(
  'tbsp, tbs, tablespoon, tsp, teaspoon, cup, pinch, dash, splash, knob, sprig, handful, glug, c, part, spoon',
);

/** Equipment and wording that are typical of a recipe. */
export const RECIPE_TERMS = defineNouns(`
recipe, ingredient, method, serves, servings, bowl, pan, saucepan, skillet, wok, pot, oven, baking tray
baking sheet, blender, food processor, slow cooker, air fryer, batter, dough, mixture, marinade, gas mark
to taste, until golden, until soft, until tender, until smooth, medium heat, low heat, high heat, finely
thinly, al dente, set aside, each side, chopped, diced, minced, melted, beaten, softened, optional
minutes, mins, min, hours, hrs, boiling, mixing, stirring, bite sized, on low, on high, lid, zest, yolk, clove
equal amounts, equal parts, hot oil, hot fat, rise, crockpot, crock pot, instant pot, stovetop, griddle
covered, uncovered, browned, thickens, thickened, tender, translucent, bubbling, ratio, lukewarm, chunks
baked, roasted, grilled, fried, boiled, poached, scrambled, steamed, mashed, stuffed, slow cooked
homemade, braised, glazed, sauteed, marinated, caramelised, caramelized, one pot, no bake, sheet pan`);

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
goulash, chowder, ramen, stroganoff, porridge, oats, granola, dough, icing, frosting, stuffing, toast
guac, tiramisu, pavlova, mousse, souffle, meringue, fondue, schnitzel, moussaka, shakshuka, ratatouille
jambalaya, gumbo, pho, pad thai, chow mein, teriyaki, tikka, masala, katsu, kebab, gazpacho, minestrone
ragu, alfredo, vinaigrette, glaze, brine, rub, batter, hotpot, pilaf, fritter, hash, mash, cocktail
cornbread, shortbread, gingerbread, pud, yorkie, dumpling, scrambled eggs, french toast, wings, bars
bisque, broth, ragout, cassoulet, bourguignon, coq au vin, cacciatore, parmigiana, piccata, marsala
scampi, ziti, gnocchi, ravioli, polenta, bruschetta, focaccia, calzone, tortilla, tamale, empanada
carnitas, nachos, ceviche, falafel, shawarma, tabbouleh, tzatziki, samosa, pakora, bhaji, vindaloo
jalfrezi, rogan josh, laksa, satay, bibimbap, bulgogi, adobo, sushi, tempura, pierogi, borscht
latke, rosti, wellington, toad in the hole, pot roast, pulled pork, sloppy joes, mac and cheese
coleslaw, aioli, compote, custard, sorbet, parfait, strudel, baklava, blondie, cupcake, macaroon
ganache, buttercream, flan, panna cotta, creme brulee, lemonade, margarita, sangria, skewers
sliders, lemon drizzle, sponge cake, victoria sponge, cannelloni`);

export const ADVICE_REQUESTS = defineWords(`
how to, how do, how long, how much, how many, tell me, show me, teach me, find me, give me, walk me
instructions, directions, steps, best way, ideas for, suggest, substitute, substitution, alternative
should i, do i, can i, what temperature, i want to make, id like to make, ok to use, okay to use`);

/** Words that make a question a matter of cooking, even where it names no known food. */
export const COOKING_TOPICS = defineNouns(`
ingredient, cook, cooking, cooked, bake, baking, roast, grill, boil, fry, steam, marinate, homemade, dish
i make, you make, how to make, need to make, for making, in the oven, for dinner, meal`);
