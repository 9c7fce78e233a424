import { setItemDone } from '../../rules/items/completeItem';
import { appendItems, editItem, moveItem, removeItem } from '../../rules/items/editItems';
import type { ItemFields, ItemReference } from '../../types/memory';
import type { ServiceContext } from '../context';
import { selectCompletedItems, selectOpenItems } from '../storage/items';
import type { RecordEditor } from './recordEditor';

interface Dependencies extends ServiceContext {
  editor: RecordEditor;
}

export function createItemService({ database, editor }: Dependencies) {
  return {
    listOpenItems: (offset = 0) =>
      database.read((connection) => selectOpenItems(connection, offset)),

    listCompletedItems: (offset = 0) =>
      database.read((connection) => selectCompletedItems(connection, offset)),

    addItem: (memoryId: string, fields: ItemFields) =>
      editor.editRecord(memoryId, (record, context) =>
        appendItems(record, [fields], 'user', context),
      ),

    updateItem: ({ id, memoryId }: ItemReference, fields: ItemFields) =>
      editor.editRecord(memoryId, (record) => editItem(record, id, fields)),

    setItemDone: ({ id, memoryId }: ItemReference, done: boolean) =>
      editor.editRecord(memoryId, (record, context) => setItemDone(record, id, done, context)),

    moveItem: ({ id, memoryId }: ItemReference, direction: 'up' | 'down') =>
      editor.editRecord(memoryId, (record) => moveItem(record, id, direction)),

    deleteItem: ({ id, memoryId }: ItemReference) =>
      editor.editRecord(memoryId, (record) => removeItem(record, id)),
  };
}
