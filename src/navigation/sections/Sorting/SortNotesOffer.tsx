import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';

interface SortNotesOfferProps {
  message: string;
  memoryIds: string[];
  onSorted: () => void;
  onDismiss?: () => void;
}

/** Offers to sort only the memories whose items are missing from a list. */
export function SortNotesOffer({ message, memoryIds, onSorted, onDismiss }: SortNotesOfferProps) {
  const { t } = useTranslation();
  const { sorting } = useServices();
  const { run, errorMessage } = useAsyncAction(async () => {
    for (const memoryId of memoryIds) await sorting.sortMemory(memoryId);
    onSorted();
  });

  return (
    <NoticeBanner
      variant={errorMessage ? 'error' : 'info'}
      icon="file-tray-outline"
      message={errorMessage ?? message}
      action={{ label: t('ask.sortNotes', { count: memoryIds.length }), onPress: run }}
      onDismiss={onDismiss}
    />
  );
}
