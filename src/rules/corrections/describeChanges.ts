import type { EntryChange } from '../../types/correction';
import type { Wording } from '../reminders/describeRepeat';

const ACTIONS = {
  tickItem: 'tick',
  tickOccurrence: 'tick',
  removeItem: 'remove',
  moveItem: 'move',
  moveOccurrence: 'move',
  cancelOccurrence: 'cancel',
  cancelRepeat: 'stop',
} as const;

interface ChangeDescription {
  action: (typeof ACTIONS)[EntryChange['type']];
  /** The names of the entries. */
  label: string;
  /** The times or lists that tell similar entries apart. */
  detail: string;
  /** States the outcome, for the snackbar and the memory's summary. */
  result: string;
}

function formatNewTime(change: EntryChange, { dates }: Wording): string {
  if (change.type === 'moveItem') return dates.formatDate(change.dueDate);
  return change.type === 'moveOccurrence' ? dates.formatDateTime(change.fireAt) : '';
}

function describeDetail(change: EntryChange, wording: Wording): string {
  const { t, dates } = wording;
  if (change.type === 'tickItem' || change.type === 'removeItem') return change.item.memoryTitle;
  if (change.type === 'cancelRepeat') return t('corrections.everyOccurrence');
  const newTime = formatNewTime(change, wording);
  if (change.type === 'moveItem') return t('corrections.newDueDate', { newTime });

  const oldTime = dates.formatDateTime(change.listed.occurrence.fireAt);
  return newTime ? t('corrections.timeChange', { oldTime, newTime }) : oldTime;
}

function joinDistinct(texts: string[], separator: string): string {
  return [...new Set(texts)].join(separator);
}

/** Describes one option, whose changes all have the same action. */
export function describeChanges(changes: EntryChange[], wording: Wording): ChangeDescription {
  const { t } = wording;
  const [firstChange] = changes;
  if (!firstChange) throw new RangeError('changes must not be empty');

  const action = ACTIONS[firstChange.type];
  const labels = changes.map((change) =>
    'item' in change ? change.item.text : change.listed.reminder.label,
  );
  const label = joinDistinct(labels, ', ');
  const details = changes.map((change) => describeDetail(change, wording));
  const isRepeat = 'listed' in firstChange && firstChange.listed.reminder.repeat !== null;
  if (isRepeat && (action === 'move' || action === 'cancel')) {
    details.push(t('corrections.repeatContinues'));
  }
  const newTime = formatNewTime(firstChange, wording);
  return {
    action,
    label,
    detail: joinDistinct(details, ' · '),
    result: t(`corrections.results.${action}`, { label, newTime }),
  };
}
