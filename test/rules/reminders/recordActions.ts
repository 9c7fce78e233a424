import { setItemDone } from '../../../src/rules/items/completeItem';
import { listNextOccurrences } from '../../../src/rules/reminders/occurrences';
import { buildEditContext, TEST_TIME } from '../../support/builders';

export const buildContextAt = (time) => buildEditContext({ now: `2027-${time}:00.000Z` });

export const getReference = ({ reminders }, occurrenceKey) => ({
  reminderId: reminders[0].id,
  occurrenceKey,
});

export const tickItem = (record, editContext, done = true) =>
  setItemDone(record, record.items[0].id, done, editContext);

export function listNextTimes({ reminders }, count, time = TEST_TIME) {
  return listNextOccurrences(reminders[0], count, time).map(({ fireAt }) => fireAt.slice(5, 16));
}
