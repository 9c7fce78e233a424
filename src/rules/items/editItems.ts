import { MAX_LENGTH } from '../../constants/limits';
import type { Category, ChecklistItem, ItemFields, ItemKind, Origin } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import { updateById } from '../../utils/collections';
import { validateText } from '../memories/validation';
import { rejectItem } from '../merging/rejectSuggestions';

export const ITEM_TEXT_CONSTRAINTS = { maxLength: MAX_LENGTH.itemText };

export function getDefaultItemKind(category: Category): ItemKind {
  return category === 'shopping' ? 'buy' : 'task';
}

export function appendItems(
  record: MemoryRecord,
  newItems: ItemFields[],
  origin: Origin,
  { now, generateId }: EditContext,
): MemoryRecord {
  const nextPosition = Math.max(-1, ...record.items.map((item) => item.position)) + 1;
  const appendedItems = newItems.map((fields, index): ChecklistItem => ({
    id: generateId(),
    memoryId: record.memory.id,
    text: validateText(fields.text, ITEM_TEXT_CONSTRAINTS),
    done: false,
    doneAt: null,
    dueDate: fields.dueDate,
    priority: fields.priority,
    position: nextPosition + index,
    kind: fields.kind,
    origin,
    // An organiser's items are as old as their note, however late they are extracted.
    createdAt: origin === 'user' ? now : record.memory.createdAt,
  }));
  return { ...record, items: [...record.items, ...appendedItems] };
}

export function editItem(record: MemoryRecord, itemId: string, fields: ItemFields): MemoryRecord {
  const text = validateText(fields.text, ITEM_TEXT_CONSTRAINTS);
  const items = updateById(record.items, itemId, (item) => ({
    ...item,
    ...fields,
    text,
    origin: 'user' as const,
  }));
  // Without the rejection, the next result would add the old wording beside the new one.
  const isReworded = record.items.some((item) => item.id === itemId && item.text !== text);
  return { ...(isReworded ? rejectItem(record, itemId, ['device', 'ai']) : record), items };
}

export function removeItem(record: MemoryRecord, itemId: string): MemoryRecord {
  const items = record.items.filter((item) => item.id !== itemId);
  // Only the device quotes the note. Storing the AI's wording would keep deleted text.
  return { ...rejectItem(record, itemId, ['device']), items };
}

/** Swaps an item with its neighbour. At either end of the list, nothing changes. */
export function moveItem(
  record: MemoryRecord,
  itemId: string,
  direction: 'up' | 'down',
): MemoryRecord {
  const index = record.items.findIndex((item) => item.id === itemId);
  const neighbourIndex = direction === 'up' ? index - 1 : index + 1;
  const item = record.items[index];
  const neighbour = record.items[neighbourIndex];
  if (!item || !neighbour) return record;

  const items = [...record.items];
  items[index] = { ...neighbour, position: item.position };
  items[neighbourIndex] = { ...item, position: neighbour.position };
  return { ...record, items };
}
