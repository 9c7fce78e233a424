import type { ShoppingRow } from '../../types/shopping';
import { indexOpenRows } from '../shopping/buildList';
import type { ShoppingList } from '../shopping/buildList';
import { parseProduct } from '../shopping/parseProduct';
import { isGroupHeading } from './recipeLines';

export interface IngredientChoice {
  itemText: string;
  /** The row, open or in the basket, that already has this product. */
  listedRow: ShoppingRow | null;
}

const PREPARATIONS = `
  beaten chopped cored crumbled crushed cubed cut deseeded diced drained grated halved juiced
  mashed melted minced peeled quartered rinsed shredded sifted sliced softened toasted torn
  trimmed zested fus[oa] grattugiat[oaie] tritat[oaie]`
  .trim()
  .split(/\s+/);

// It excludes digits, so that ", softened, plus 20g for the tin" keeps its amount.
const PREPARATION_NOTE = new RegExp(`, (?:\\w+ly )?(?:${PREPARATIONS.join('|')})\\b\\D*$`, 'i');
const SERVING_NOTE = /,? \(?(?:to taste|to serve|optional|q\.? ?b\.?)\)?$/i;
const TAP_WATER =
  /^(?:(?:boiling|cold|hot|iced?|(?:luke)?warm|tap) )?water$|^acqua(?: (?:calda|fredda|tiepida))?$/i;
const SALT_AND_PEPPER = /^salt (?:and|&) (?:black )?pepper$/i;

/** As one item, "salt and pepper" would merge with neither product, and sort beside the peppers. */
function splitSeasoning(itemText: string): string[] {
  return SALT_AND_PEPPER.test(itemText) ? ['Salt', 'Black pepper'] : [itemText];
}

/** "1 onion, finely chopped" is bought as "1 onion", and merges with other onions. */
function removeCookingNotes(ingredient: string): string {
  return ingredient.trim().replace(PREPARATION_NOTE, '').replace(SERVING_NOTE, '');
}

export function listIngredientChoices(
  ingredients: string[],
  list: ShoppingList,
): IngredientChoice[] {
  const openRows = indexOpenRows(list);
  return ingredients
    .filter((ingredient) => !isGroupHeading(ingredient))
    .map(removeCookingNotes)
    .flatMap(splitSeasoning)
    .filter((itemText) => itemText !== '' && !TAP_WATER.test(parseProduct(itemText).name))
    .map((itemText) => {
      const { productKey } = parseProduct(itemText);
      const basketRow = list.basket.find((row) => row.productKey === productKey);
      return { itemText, listedRow: openRows.get(productKey) ?? basketRow ?? null };
    });
}
