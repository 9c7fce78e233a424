// Food and drink by aisle, in British and American terms. See lexicon.ts for the entry format.
export const FOOD_PRODUCTS = {
  produce: `
apple, apricot, artichoke, arugula, asparagus, aubergine, avocado, baby corn, banana, basil, beet
bean sprout, beansprout, beetroot, bell pepper, berry, blackberry, blackcurrant, blueberry, bok choy
broccoli, brussels sprout, butternut, butternut squash, acorn squash, cabbage, cantaloupe, carrot
cauliflower, cavolo nero, celeriac, celery, chard, cherry, cherry tomato, chestnut, chicory, chili
chilies, chilli, chillies, chili pepper, chive, cilantro, clementine, coconut, coleslaw, collard
coriander, corn, corn on the cob, courgette, cranberry, cress, cucumber, dill, edamame, eggplant
endive, fennel, fig, fruit, garlic, ginger, gooseberry, grape, grapefruit, green bean, green onion
greens, guava, herb, honeydew, iceberg, iceberg lettuce, jalapeno, kale, kiwi, leek, lemon, lime
lemongrass, lettuce, lychee, mandarin, mangetout, mango, melon, mint, mushroom, nectarine, okra
new potato, onion, orange, pak choi, papaya, parsley, parsnip, passion fruit, peach, pear, pepper
persimmon, pineapple, plantain, plum, pomegranate, potato, baking potato, jacket potato, pumpkin
radish, raspberry, rhubarb, rocket, romaine, romaine lettuce, rosemary, runner bean, rutabaga, sage
salad, salad leaves, satsuma, scallion, shallot, snap pea, sugar snap, spinach, spring onion, sprout
spud, strawberry, swede, sweet potato, tangerine, tarragon, tenderstem, thyme, tofu, tempeh, tomato
turnip, veg, vegetable, veggie, watercress, watermelon, yam, zucchini, easy peeler, guacamole
sugar snap pea, snow pea, spring greens, collard greens, mixed greens, tenderstem broccoli
spaghetti squash, kohlrabi, daikon, jicama, galangal, samphire, kumquat, quince, dates, shiitake
portobello, habanero, poblano, serrano, radicchio, little gem, microgreens, broad bean, garlic clove
kiwi fruit, dragon fruit, cuke, stir fry, curry leaves, lime leaves`,
  bakery: `
bagel, baguette, bap, birthday cake, bloomer, bread, bread roll, brioche, brownie, bun, burger bun
cake, challah, chapati, ciabatta, cinnamon roll, cornbread, croissant, crumpet, cupcake, danish
dinner roll, donut, doughnut, eclair, english muffin, flapjack, flatbread, focaccia, garlic bread
hamburger bun, hot cross bun, hot dog bun, loaf, loaves, malt loaf, mince pie, muffin, naan, pastry
naan bread, pain au chocolat, pancake, panettone, pie, pita, pita bread, pitta, pitta bread, roll
roti, rye bread, scone, sourdough, sourdough bread, tart, teacake, tortilla, wrap, sandwich
pretzel roll, hoagie, panini, pikelet, strudel, macaron, swiss roll, pumpernickel, hovis, soreen
cheese straw, biscotti, meringue`,
  meat: `
bacon, banger, beef, black pudding, bologna, bratwurst, brisket, burger, chicken, chicken breast
chicken thigh, chicken wing, chicken leg, chipolata, chorizo, clam, cod, cold cut, crab, deli meat
drumstick, duck, fish, fishcake, frankfurter, gammon, ground beef, ground turkey, guanciale, haddock
haggis, halibut, ham, hamburger, hot dog, hotdog, kielbasa, kipper, lamb, lardon, lobster, mackerel
lunch meat, meat, meatball, mince, mortadella, mussel, oyster, pancetta, pastrami, pate, pepperoni
plaice, pork, pork belly, pork chop, pork pie, prawn, prosciutto, ribeye, ribs, roast beef, salami
salmon, sausage, sausage roll, scallop, scotch egg, sea bass, seafood, shrimp, sirloin, squid, steak
tilapia, trout, turkey, veal, venison, sushi, honey ham, honey roast ham, lamb chop, lamb shank
pork loin, tenderloin, pork tenderloin, pork shoulder, chicken tender, goujon, chuck roast
pot roast, short ribs, turkey bacon, turkey breast, liver, oxtail, monkfish, swordfish, pollock
hake, crab stick, nduja, wings, brats, spam`,
  dairy: `
almond milk, brie, burrata, butter, buttermilk, camembert, cheddar, cheese, cheese string, cream
clotted cream, coffee creamer, cottage cheese, cream cheese, creamer, creme fraiche, custard, edam
double cream, egg, eggnog, feta, fromage frais, ghee, goat cheese, gorgonzola, gouda, gruyere, kefir
half and half, half & half, halloumi, heavy cream, houmous, hummus, lard, marg, margarine, milk
mascarpone, monterey jack, mozzarella, oat milk, paneer, parmesan, pecorino, provolone, puff pastry
quark, quiche, red leicester, ricotta, single cream, sour cream, soy milk, soya milk, stilton
string cheese, whipped cream, whipping cream, yoghurt, yogurt, swiss cheese, babybel, lurpak, philadelphia, actimel, petits filous
 skyr, tzatziki, chocolate milk, yakult, activia, chobani, frubes, dairylea, cheestring
laughing cow, boursin, manchego, emmental, havarti, colby, pepper jack, queso, cotija, labneh, oatly
alpro, flora, gogurt, go gurt, lunchables, egg white, goats cheese, cookie dough, pizza dough
semi skimmed, semi skimmed milk`,
  frozen: `
chicken nugget, fish finger, fish stick, fish and chips, french fries, fries, gelato, hash brown, ice
ice cream, icecream, ice cube, ice lolly, ice pop, lolly, nugget, onion ring, oven chip, pea, pizza
popsicle, potato waffle, quorn, ready meal, scampi, sorbet, spring roll, tater tot, tv dinner, gyoza
waffle, yorkshire pudding, dumpling, burrito, cheesecake, veggie burger, falafel, samosa, pierogi
ben and jerrys, ben and jerrys ice cream, cool whip, petit pois, pie crust, filo, phyllo, chicken kiev
eggo, hot pocket, magnum, cornetto, calippo, pizza roll, bagel bites, uncrustables, potato wedges
tots`,
  pantry: `
allspice, anchovy, apple sauce, applesauce, baked bean, baking powder, baking soda, balsamic, barley
balsamic vinegar, basmati, basmati rice, bay leaf, bay leaves, bean, bicarb, bicarbonate of soda
black bean, black pepper, bouillon, bran flakes, bread crumb, breadcrumb, broth, brown sauce, bulgur
butter bean, caper, cardamom, caster sugar, cayenne, cereal, cheerios, chia seed, chickpea, chutney
chocolate chip, chopped tomato, cider vinegar, apple cider vinegar, cinnamon, clove, cocoa, couscous
coconut milk, condensed milk, cooking spray, corn flakes, corned beef, cornflakes, cornflour, cumin
cornmeal, cornstarch, corn starch, crouton, curry, dal, dressing, evaporated milk, flour, frosting
fusilli, garam masala, gelatin, gherkin, gnocchi, gochujang, golden syrup, granola, gravy, grits
gravy granules, harissa, honey, horseradish, hot sauce, icing, icing sugar, jam, jello, jelly, ketchup
kidney bean, kimchi, lasagna, lasagne, lemon curd, lentil, linguine, mac and cheese
macaroni, macaroni and cheese, maple syrup, marinara, marmalade, marmite, marzipan, mayo, mayonnaise
mirin, miso, molasses, muesli, mustard, noodle, egg noodle, nutella, nutmeg, oat, oatmeal, oil, olive
olive oil, oregano, orzo, panko, paprika, passata, pasta, paste, peanut butter, almond butter, penne
peppercorn, pesto, pickle, pinto bean, polenta, porridge, porridge oat, poppadom, powder, pudding
puree, quinoa, ramen, ranch, ravioli, refried bean, relish, rice, rice krispies, rigatoni, risotto
saffron, salad cream, salsa, salt, sardine, sauce, sauerkraut, seasoning, semolina, shreddies, soup
soy sauce, spaghetti, spice, sprinkles, sriracha, stock, stock cube, stuffing, suet, sugar, sweetcorn
sweetener, syrup, tabasco, taco, taco shell, tagliatelle, tahini, tinned tomato, canned tomato, tuna
tomato ketchup, tortellini, treacle, tuna fish, turmeric, vanilla, vanilla extract, vinegar, wasabi
weetabix, worcestershire sauce, yeast, dijon, dijon mustard, aioli, agave, tamari, nori, fenugreek, star anise
cake mix, pancake mix, coco pops, pot noodle, pop tart, bread flour, almond flour, rice flour
rice paper, rice wine, cream of tartar, cream of mushroom, bisto, oxo, bovril, branston, special k
frosties, froot loops, lucky charms, raisin bran, shredded wheat, ready brek, honey nut cheerios
bisquick, crisco, rotel, velveeta, stevia, splenda, sumac, zaatar, tamarind, flaxseed, linseed
farro, buckwheat, millet, udon, soba, vermicelli, hoisin, teriyaki, chipotle, piccalilli, tapenade
cannellini, cannellini bean, garbanzo, garbanzo bean, split pea, mushy pea, garlic salt, celery salt
cayenne pepper, honey mustard, food colouring, food coloring, fondant, pectin, xanthan gum, biscoff
extract, essence, mac n cheese, sushi rice, jasmine rice, arborio`,
  snacks: `
almond, biscuit, breadstick, candy, cashew, cereal bar, chewing gum, chip, chocolate, chocolate bar
cookie, cracker, cream cracker, crisps, digestive, dip, doritos, dried fruit, easter egg, fruit snack
fudge, ginger nut, goldfish, goldfish cracker
graham cracker, granola bar, gum, gummy, haribo, hazelnut, hobnob, jerky
jaffa cake, jelly bean, liquorice, licorice, lollipop, marshmallow, nacho, nut, oatcake, oreo, peanut
pecan, pine nut, pistachio, popcorn, potato chip, pretzel, pringles, protein bar, prune, raisin, snack
rice cake, shortbread, sultana, sweets, toffee, tortilla chip, trail mix, walnut, custard cream, wafer
salt and vinegar, salt and vinegar crisps, salt and vinegar chips, cheese and onion crisps, dessert
sour cream and onion, sweet and sour, fruit and nut, cookies and cream, saltine, rich tea, rich tea biscuit, kitkat
milk chocolate, candy corn, candy cane, cotton candy, cheetos, fritos, tostitos, cheez its, ritz
triscuits, wheat thins, skittles, m&ms, snickers, twix, maltesers, smarties, quavers, wotsits
hula hoops, pom bears, mini cheddars, twiglets, jammie dodgers, ryvita, takis, dairy milk
gummy bear, wine gum, macadamia, brazil nut, cashew nut, pork rind, seaweed, mini eggs, kit kat
tic tacs, pick and mix`,
  drinks: `
ale, apple juice, beer, bottled water, bourbon, brandy, champagne, chai, cider, coconut water, coffee
coffee bean, coffee pod, coke, cola, cordial, decaf, decaf coffee, drinks, energy drink, espresso, gin
fanta, gatorade, ginger ale, ginger beer, green tea, hot chocolate, juice, juice box, k cup, kombucha
lager, lemonade, lucozade, oj, orange juice, pepsi, prosecco, ribena, root beer, rum, seltzer, sherry
smoothie, soda, soda water, soft drink, sparkling water, sprite, squash, tea, tea bag, teabag, tequila
tonic, tonic water, vodka, water, whiskey, whisky, wine, milkshake, earl grey, matcha, dr pepper
mountain dew, red bull, la croix, lacroix, capri sun, fruit shoot, vimto, irn bru, powerade, snapple
kool aid, tropicana, nescafe, nespresso, folgers, pg tips, tetley, horlicks, nesquik, rooibos
chamomile, guinness, stella, corona, merlot, malbec, rioja, pinot, pinot grigio, pinot noir
chardonnay, sauvignon blanc, cava, baileys, aperol, pimms, vermouth, bitters, ipa, cold brew
club soda, perrier, pellegrino, still water`,
};
