import type { ChecklistItem, ItemFields, Organiser } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import { removeDuplicates } from '../../utils/collections';
import { appendItems } from '../items/editItems';
import { pairProposals } from './pairing';
import { getMatchKey, isSimilarText } from './textMatching';

/**
 * Replaces the items of earlier organiser results with `proposals`. Items that the user added,
 * edited or completed are kept, and a proposal that matches a rejected suggestion is dropped.
 */
export function mergeItems(
  record: MemoryRecord,
  proposals: ItemFields[],
  organiser: Organiser,
  context: EditContext,
): MemoryRecord {
  const rejectedItems = record.memory.rejectedSuggestions.itemTexts.map((text) => ({ text }));
  const { pairs, unpairedProposals } = pairProposals(
    [...record.items, ...rejectedItems],
    removeDuplicates(proposals, ({ text, dueDate }) => `${getMatchKey(text)} ${dueDate}`),
    [
      (item, proposal) => item.text === proposal.text,
      (item, proposal) => getMatchKey(item.text) === getMatchKey(proposal.text),
      (item, proposal) => isSimilarText(item.text, proposal.text),
    ],
  );

  const keptItems = record.items.flatMap((item): ChecklistItem[] => {
    if (item.origin === 'user') return [item];
    const proposal = pairs.get(item);
    if (!proposal) return item.done ? [item] : [];
    const { text, dueDate, priority } = proposal;
    // A reply without kinds defaults to `task`, which must not take an item off the shopping list.
    const kind = item.kind === 'buy' ? 'buy' : proposal.kind;
    return [{ ...item, text, dueDate, priority, kind, origin: organiser }];
  });
  return appendItems({ ...record, items: keptItems }, unpairedProposals, organiser, context);
}
