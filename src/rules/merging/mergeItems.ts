import type { ChecklistItem, ItemFields, Organiser } from '../../types/memory';
import type { EditContext, MemoryRecord } from '../../types/record';
import { removeDuplicates } from '../../utils/collections';
import { appendItems } from '../items/editItems';
import { pairProposals } from './pairing';
import { getMatchKey, includesWords, isSimilarProduct, isSimilarText } from './textMatching';

/** A stored item, or the text of a rejected one. */
type KnownItem = Pick<ItemFields, 'text'> & Partial<ItemFields>;

function isSameItem(item: KnownItem, proposal: ItemFields): boolean {
  const isPurchase = item.kind === 'buy' || proposal.kind === 'buy';
  return (isPurchase ? isSimilarProduct : isSimilarText)(item.text, proposal.text);
}

/** Turns "Buy milk and eggs" into the known items "Milk" and "Eggs", each with its own state. */
function splitCombinedProposal(proposal: ItemFields, knownItems: KnownItem[]): ItemFields[] {
  const includedItems = knownItems.filter(({ text }) => includesWords(proposal.text, text));
  const parts = includedItems.filter(
    (part) =>
      !includedItems.some((other) => other !== part && includesWords(other.text, part.text)),
  );
  return parts.length > 1 ? parts.map(({ text }) => ({ ...proposal, text })) : [proposal];
}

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
  const knownItems: KnownItem[] = [...record.items, ...rejectedItems];
  const singleProposals = proposals.flatMap((proposal) =>
    splitCombinedProposal(proposal, knownItems),
  );
  const { pairs, unpairedProposals } = pairProposals(
    knownItems,
    removeDuplicates(singleProposals, ({ text, dueDate }) => `${getMatchKey(text)} ${dueDate}`),
    [
      (item, proposal) => item.text === proposal.text,
      (item, proposal) => getMatchKey(item.text) === getMatchKey(proposal.text),
      isSameItem,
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
