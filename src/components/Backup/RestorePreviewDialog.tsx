import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import type { RestorePreview } from '../../types/backup';
import { joinDetails } from '../../utils/text';
import { DialogFrame } from '../UI/DialogFrame';
import { PillButton } from '../UI/PillButton';
import { RowContent } from '../UI/RowContent';
import { Typography } from '../UI/Typography';
import { CountTable } from './CountTable';

interface RestorePreviewDialogProps {
  preview: RestorePreview;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePreviewDialog({ preview, onConfirm, onClose }: RestorePreviewDialogProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const unlistedCount = preview.upcomingReminderCount - preview.soonestReminders.length;
  const summary = t('backup.preview.summary', {
    time: dates.formatDateTime(preview.exportedAt),
    memories: t('backup.preview.memories', { count: preview.memoryCount }),
    items: t('backup.preview.items', { count: preview.itemCount }),
    reminders: t('backup.preview.reminders', { count: preview.reminderCount }),
  });
  const outcomes = [
    { label: t('backup.preview.added'), count: preview.addedCount },
    { label: t('backup.preview.replaced'), count: preview.replacedCount },
    { label: t('backup.preview.kept'), count: preview.keptCount },
  ];
  useAnnouncement(summary);

  const buttons = (
    <>
      <PillButton label={t('backup.restore.confirm')} onPress={onConfirm} />
      <PillButton label={t('common.cancel')} variant="text" onPress={onClose} />
    </>
  );
  return (
    <DialogFrame title={t('backup.preview.title')} onDismiss={onClose} buttons={buttons}>
      <Typography>{summary}</Typography>
      <CountTable rows={outcomes.filter((row) => row.count > 0)} />
      <View>
        <Typography variant="cardTitle" role="heading" aria-level={3}>
          {t('backup.preview.upcoming', { count: preview.upcomingReminderCount })}
        </Typography>
        {preview.soonestReminders.map(({ id, label, fireAt, repeat }) => (
          <RowContent
            key={id}
            icon={repeat ? 'repeat-outline' : 'notifications-outline'}
            title={label}
            subtitle={joinDetails([
              dates.formatDateTime(fireAt),
              repeat && t('backup.preview.repeats'),
            ])}
          />
        ))}
        {unlistedCount > 0 && (
          <Typography variant="bodySmall" tone="muted">
            {t('backup.preview.more', { value: unlistedCount })}
          </Typography>
        )}
      </View>
      <Typography variant="caption" tone="muted">
        {t('backup.preview.footnote')}
      </Typography>
    </DialogFrame>
  );
}
