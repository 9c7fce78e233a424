import { HOUR_MS } from '../../constants/durations';
import { buildList, classifyProduct } from '../../rules/shopping/buildList';
import type { ClassifiedProduct, ShoppingList } from '../../rules/shopping/buildList';
import { rankPurchases } from '../../rules/shopping/suggestions';
import { addMilliseconds } from '../../rules/time/calendar';
import type { Product } from '../../types/shopping';
import type { ServiceContext } from '../context';
import { selectSettings } from '../storage/settings';
import {
  selectAisleOverrides,
  selectBasketItems,
  selectOpenShoppingItems,
  selectPurchases,
} from '../storage/shopping';

const BASKET_DURATION_MS = 6 * HOUR_MS;
const BASKET_ITEM_LIMIT = 200;
const PURCHASE_HISTORY_LIMIT = 300;

/** Returns a classifier that reuses the results of its previous call and retains no older ones. */
function createCachedClassifier() {
  let cache = new Map<string, ClassifiedProduct>();
  return <Item extends { text: string }>(items: Item[]) => {
    const previousCache = cache;
    cache = new Map();
    return items.map((item) => {
      const product =
        previousCache.get(item.text) ?? cache.get(item.text) ?? classifyProduct(item.text);
      cache.set(item.text, product);
      return { item, product };
    });
  };
}

export function createListReader({ clock, database }: ServiceContext) {
  const classifyListItems = createCachedClassifier();
  const classifyPurchases = createCachedClassifier();

  async function getList(): Promise<ShoppingList> {
    const basketStart = addMilliseconds(clock.getCurrentTime().now, -BASKET_DURATION_MS);
    const { openItems, basketItems, ...preferences } = await database.read(async (connection) => ({
      openItems: await selectOpenShoppingItems(connection),
      basketItems: await selectBasketItems(connection, basketStart, BASKET_ITEM_LIMIT),
      aisleOverrides: await selectAisleOverrides(connection),
      aisleOrder: (await selectSettings(connection)).aisleOrder,
    }));
    return buildList(classifyListItems([...openItems, ...basketItems]), preferences);
  }

  /** Lists recently bought products, most often bought first. */
  async function listPurchases(): Promise<Product[]> {
    const items = await database.read((connection) =>
      selectPurchases(connection, PURCHASE_HISTORY_LIMIT),
    );
    return rankPurchases(classifyPurchases(items).map(({ product }) => product));
  }

  return { getList, listPurchases };
}
