import pLimit from 'p-limit';
import {
  appendAddition,
  canAppendAddition,
  createDailyRecord,
} from '../../rules/shopping/additions';
import type { Addition } from '../../rules/shopping/additions';
import { indexOpenRows } from '../../rules/shopping/buildList';
import type { ShoppingList } from '../../rules/shopping/buildList';
import { parseProduct } from '../../rules/shopping/parseProduct';
import { getDateRange } from '../../rules/time/zones';
import { ValidationError } from '../../types/errors';
import type { BaseDependencies } from '../baseServices';
import { transformRecord } from '../memories/recordEditor';
import type { Connection } from '../storage/database';
import { insertRecords } from '../storage/records';
import { selectSettings } from '../storage/settings';
import { selectDailyMemory } from '../storage/shopping';

export function createListAdditions(
  { database, getEditContext, i18n, localisation }: BaseDependencies,
  getList: () => Promise<ShoppingList>,
) {
  // Each addition must see the list as the previous one left it.
  const limit = pLimit(1);

  async function writeAddition(transaction: Connection, addition: Addition) {
    const context = getEditContext();
    const { today, formatDayOfYear } = localisation.getDateFormatter();
    const fields = {
      title: i18n.t('shopping.dailyTitle', { date: formatDayOfYear(today) }),
      hasAiConsent: (await selectSettings(transaction)).aiEnabled,
    };
    const day = getDateRange(today, today, context.timeZone);
    const memory = await selectDailyMemory(transaction, day, fields);

    if (memory && canAppendAddition(memory.rawText, addition)) {
      await transformRecord(
        transaction,
        { memoryId: memory.id, transform: (record) => appendAddition(record, addition, context) },
        context,
      );
    } else {
      await insertRecords(transaction, [createDailyRecord(addition, fields, context)]);
    }
  }

  async function addMissingItems(addition: Addition): Promise<string[]> {
    if (addition.itemTexts.length === 0) throw new ValidationError('emptyText');
    const openRows = indexOpenRows(await getList());
    const itemTexts = addition.itemTexts.filter((text) => {
      const { productKey, quantity } = parseProduct(text);
      return quantity !== null || !openRows.has(productKey);
    });
    if (itemTexts.length > 0) {
      await database.write((transaction) => writeAddition(transaction, { ...addition, itemTexts }));
    }
    return itemTexts;
  }

  return {
    /**
     * Adds items to the day's Shopping memory and returns their texts. It skips a text that names
     * a listed product without a quantity, because that would not change the list.
     */
    addItems: (addition: Addition) => limit(addMissingItems, addition),
  };
}
