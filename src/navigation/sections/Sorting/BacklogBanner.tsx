import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { useStoredData } from '../../../hooks/useStoredData';
import { readMemory } from '../../../rules/sorting/readMemory';

const MIN_BACKLOG_SIZE = 2;

export function BacklogBanner() {
  const { t } = useTranslation();
  const { sorting } = useServices();
  const { showMessage } = useFeedback();
  const { languageTag } = useLocale();
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: backlog } = useStoredData(['backlog'], sorting.getBacklog);
  const newestMemories = backlog?.newestMemories;
  // Sorting leaves only notes in other languages, for which the offer must not return.
  const isSortable = useMemo(
    () => newestMemories?.some((memory) => readMemory(memory, languageTag) !== null),
    [languageTag, newestMemories],
  );

  const sortingAction = useAsyncAction(async () => {
    const { sortedCount, skippedCount } = await sorting.sortBacklog();
    const sentences = [t('sorting.backlog.sorted', { count: sortedCount })];
    if (skippedCount > 0) sentences.push(t('sorting.backlog.skipped', { count: skippedCount }));
    showMessage({ text: sentences.join(' ') });
  });

  const count = backlog?.memoryCount ?? 0;
  if (isDismissed || !isSortable || count < MIN_BACKLOG_SIZE) return null;
  if (sortingAction.isRunning) {
    return (
      <NoticeBanner icon="hourglass-outline" message={t('sorting.backlog.running', { count })} />
    );
  }
  return (
    <NoticeBanner
      variant={sortingAction.errorMessage ? 'error' : 'info'}
      icon="file-tray-outline"
      message={sortingAction.errorMessage ?? t('sorting.backlog.message', { count })}
      action={{ label: t('sorting.backlog.sortAll'), onPress: sortingAction.run }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
