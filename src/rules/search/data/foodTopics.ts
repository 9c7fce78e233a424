// A line lists synonyms, and after ">" the words and markers that suggest them.
export const FOOD_GROUPS = `
groceries, grocery, shopping list, food shop, #shopping, spesa > buy, supermarket
shopping > #shopping, buy, store
supermarket, grocery store > tesco, sainsbury, asda, aldi, lidl, waitrose, morrisons, costco, walmart, kroger, safeway, trader joe
food, feed, diet > eat, kibble, meal, pouch, snack, scoop, formula, purina, whiskas, iams, pedigree
fruit > apple, banana, orange, pear, grape, kiwi, mango, strawberry, raspberry, blueberry, blackberry, peach, plum, melon, pineapple, cherry
berry > strawberry, raspberry, blueberry, blackberry
vegetable, veg, veggies > carrot, broccoli, pea, potato, tomato, spinach, courgette, zucchini, cucumber, lettuce, bean, kale, cabbage
herb > basil, mint, parsley, rosemary, thyme, coriander, cilantro
nut > peanut, cashew, almond, walnut, hazelnut, pecan, pistachio
meat > beef, pork, lamb, chicken, turkey, sausage, bacon, steak, mince, butcher, vegetarian, vegan, pescatarian
vegetarian, veggie, meat free, plant based > vegan, pescatarian
fish, seafood > salmon, cod, tuna, haddock, prawn, shrimp, shellfish
shellfish > prawn, shrimp, crab, lobster, mussel
prawn, shrimp
dairy, lactose > milk, cheese, yoghurt
gluten, coeliac, celiac, wheat
cheese > cheddar, parmesan, mozzarella, feta, brie, halloumi
bread, loaf > sourdough, baguette, bagel, focaccia
pasta, spaghetti, noodles > penne, macaroni, lasagne, carbonara, bolognese, ziti, orzo
bolognese, spag bol, ragu, meat sauce
curry, indian > korma, masala, tikka, bhuna, jalfrezi, madras, biryani, naan, dal, dhal, balti, vindaloo, paneer, rogan josh
chinese > chow mein, lo mein, dumpling, dim sum, fried rice, kung pao, wonton
mexican > taco, burrito, enchilada, fajita, quesadilla
italian > pizza, pasta, risotto, trattoria
japanese > sushi, ramen, katsu, teriyaki
soup, broth, chowder > minestrone
stew, casserole, hotpot
dessert, pudding, pud, afters > cake, crumble, pie, brownie, cookie, trifle, cheesecake, cobbler, tart, ice cream, mousse
cake > sponge, cupcake, icing, frosting, drizzle, bakery
biscuit, cookie > shortbread, flapjack
sweets, candy > chocolate, lolly
pancake, crepe > waffle
porridge, oatmeal, oats
cereal > weetabix, cheerios, cornflakes, granola, muesli
breakfast, brunch > cereal, porridge, pancake, oatmeal, waffle
packed lunch, lunchbox, lunch box, sack lunch
crisps, chips, fries
jam, jelly, marmalade
mince, ground beef, hamburger meat
courgette, zucchini
aubergine, eggplant
coriander, cilantro
rocket, arugula
spring onion, scallion, green onion
sauce, dressing, marinade, gravy > vinaigrette
takeaway, takeout, take out, carryout > pizza, chippy, curry, chinese, thai, naan, deliveroo, doordash
restaurant, eat out, diner, bistro > pub, trattoria, pizzeria, cafe
cafe, coffee shop, tearoom
coffee > latte, espresso, cappuccino, flat white, americano, decaf, mocha
drink, beverage > coffee, tea, wine, beer, juice, latte, cocktail
wine > rioja, malbec, merlot, pinot, sauvignon, chardonnay, prosecco, champagne, cabernet, shiraz
alcohol, booze, liquor > wine, beer, gin, whisky, whiskey, vodka, rum, bourbon
beer, ale, lager, ipa
soda, fizzy drink, soft drink, pop > cola, coke, lemonade
toilet paper, toilet roll, loo roll, tp
kitchen roll, paper towel
washing up liquid, dish soap
detergent, washing powder, laundry soap
cling film, plastic wrap, saran wrap
`;

export const FOOD_WORDS = `
burger butter chilli chutney egg flour garlic ham honey hummus lemon lunch meatball meatloaf muffin
mushroom omelette onion paella quiche rice roast salad sandwich scone smoothie sugar tiramisu
`;
