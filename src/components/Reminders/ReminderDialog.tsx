import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidatedText } from '../../hooks/useValidatedText';
import { getReminderFields, REMINDER_LABEL_CONSTRAINTS } from '../../rules/reminders/editReminders';
import { previewNextTimes } from '../../rules/reminders/previewSchedule';
import { createScheduleForm, readSchedule } from '../../rules/reminders/scheduleForm';
import { getDefaultStart } from '../../rules/reminders/timePresets';
import { toInstant } from '../../rules/time/zones';
import type { MemoryRecord } from '../../types/record';
import { ADVANCE_NOTICES } from '../../types/reminder';
import type { AdvanceNotice, Reminder, ReminderFields } from '../../types/reminder';
import type { CurrentTime } from '../../types/time';
import { capitaliseFirstLetter } from '../../utils/text';
import { ChoiceChip } from '../UI/ChoiceChip';
import { FormDialog } from '../UI/FormDialog';
import { LabelledField } from '../UI/LabelledField';
import { ChipGroup } from './ChipGroup';
import { LinkedItemField } from './LinkedItemField';
import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';

interface ReminderDialogProps {
  record: MemoryRecord;
  /** Null for a new reminder. */
  reminder: Reminder | null;
  time: CurrentTime;
  onSubmit: (fields: ReminderFields) => Promise<unknown>;
  onClose: () => void;
}

function getInitialFields({ record, reminder, time }: ReminderDialogProps): ReminderFields {
  if (reminder) return getReminderFields(reminder, time.timeZone);
  const fireAt = toInstant(getDefaultStart(time), time.timeZone);
  return { label: record.memory.title, fireAt, repeat: null, itemId: null, advanceNotices: [] };
}

export function ReminderDialog(props: ReminderDialogProps) {
  const { record, reminder, time, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const [initialFields] = useState(() => getInitialFields(props));
  const labelField = useValidatedText(initialFields.label, REMINDER_LABEL_CONSTRAINTS);
  const [form, setForm] = useState(() => createScheduleForm(initialFields, time.timeZone));
  const [advanceNotices, setAdvanceNotices] = useState(initialFields.advanceNotices);
  const [itemId, setItemId] = useState(initialFields.itemId);

  const schedule = readSchedule(form, initialFields, time.timeZone);
  const nextTimes = schedule && previewNextTimes(record, reminder?.id ?? null, schedule, time);
  const fields = { ...initialFields, ...schedule, label: labelField.text, advanceNotices, itemId };

  function toggleAdvanceNotice(toggled: AdvanceNotice) {
    const otherNotices = advanceNotices.filter((notice) => notice !== toggled);
    setAdvanceNotices(advanceNotices.includes(toggled) ? otherNotices : [...otherNotices, toggled]);
  }

  return (
    <FormDialog
      title={t(reminder ? 'reminders.actions.edit' : 'reminders.editor.addTitle')}
      canSubmit={labelField.isValid && nextTimes !== null}
      hasChanges={!isDeepEqual(fields, initialFields)}
      onSubmit={() => onSubmit(fields)}
      onClose={onClose}
    >
      <LabelledField {...labelField.fieldProps} label={t('reminders.editor.label')} />
      <ScheduleFields
        form={form}
        time={time}
        showsTimePresets={!initialFields.repeat}
        onChange={setForm}
      />
      {schedule && (
        <SchedulePreview repeat={schedule.repeat} start={form.start} nextTimes={nextTimes} />
      )}
      <ChipGroup label={t('reminders.editor.advanceNotices')}>
        {ADVANCE_NOTICES.map((notice) => (
          <ChoiceChip
            key={notice}
            label={capitaliseFirstLetter(t(`reminders.advanceNotices.${notice}`))}
            isSelected={advanceNotices.includes(notice)}
            onPress={() => toggleAdvanceNotice(notice)}
          />
        ))}
      </ChipGroup>
      {record.items.length > 0 && (
        <LinkedItemField items={record.items} itemId={itemId} onChange={setItemId} />
      )}
    </FormDialog>
  );
}
