import { foldText, splitWords } from '../../utils/text';
import { FOOD_PRODUCTS } from './foodProducts';
import { createTerm, defineNouns, defineWords } from './lexicon';
import type { Term } from './lexicon';
import { GOODS_HEADS, OTHER_PRODUCTS } from './otherProducts';

/** In the default order of a walk through a supermarket. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'frozen',
  'pantry',
  'snacks',
  'drinks',
  'baby',
  'health',
  'household',
  'pets',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

const SOURCES: Record<Aisle, string> = { ...FOOD_PRODUCTS, ...OTHER_PRODUCTS };
const AISLE_LEXICONS = AISLES.map((aisle) => ({ aisle, products: defineNouns(SOURCES[aisle]) }));

export const PRODUCTS = defineNouns(Object.values(SOURCES).join('\n'));
export const FOODS = defineNouns(Object.values(FOOD_PRODUCTS).join('\n'));

const QUALIFIER_STARTS = defineWords('for, from, with, in, at');
const GENERAL_NOUNS = defineNouns(GOODS_HEADS);
const PRESERVED_FORMS = defineNouns('tinned, canned, dried, pickled, tin, can, jar');

/** The last product in a noun phrase is its head: "chicken stock" is stock. */
function findHeadAisle(terms: Term[]): Aisle | null {
  let headAisle: Aisle | null = null;
  let headEndIndex = 0;
  for (let index = 0; index < terms.length; index += 1) {
    // In "salmon fillets" the general noun says less about the aisle than the word before it.
    if (headAisle && GENERAL_NOUNS.has(terms[index]) && PRODUCTS.matchAt(terms, index) === 1) {
      continue;
    }
    for (const { aisle, products } of AISLE_LEXICONS) {
      const length = products.matchAt(terms, index);
      if (length > 0 && index + length > headEndIndex) {
        headAisle = aisle;
        headEndIndex = index + length;
      }
    }
  }
  return headAisle;
}

/** Returns null when `name` holds no known product. Quantities and adjectives are ignored. */
export function findProductAisle(name: string): Aisle | null {
  const terms = splitWords(foldText(name).replace(/&/g, ' and ')).map(createTerm);
  const qualifierIndex = QUALIFIER_STARTS.findIndex(terms);
  const nounPhrase = qualifierIndex > 0 ? terms.slice(0, qualifierIndex) : terms;
  const aisle = findHeadAisle(nounPhrase);
  if (aisle !== 'other' && nounPhrase.some(({ word }) => word === 'frozen')) return 'frozen';
  const isFreshAisle = aisle === 'produce' || aisle === 'meat';
  return isFreshAisle && PRESERVED_FORMS.occursIn(nounPhrase) ? 'pantry' : aisle;
}
