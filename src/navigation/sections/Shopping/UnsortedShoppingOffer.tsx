import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { useStoredData } from '../../../hooks/useStoredData';
import { SortNotesOffer } from '../Sorting/SortNotesOffer';

export function UnsortedShoppingOffer({ onSorted }: { onSorted: () => void }) {
  const { t } = useTranslation();
  const { ask, sorting } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);
  const unsortedCount = useStoredData(['backlog'], sorting.getBacklog).data?.memoryCount ?? 0;
  // Reading notes is too slow to repeat after every tick, so only a change of the count reloads it.
  const { data: memoryIds = [] } = useQuery({
    queryKey: ['unsortedShopping', unsortedCount],
    queryFn: ask.listUnsortedShoppingIds,
    enabled: unsortedCount > 0,
    gcTime: 0,
  });

  if (isDismissed || memoryIds.length === 0) return null;
  return (
    <SortNotesOffer
      message={t('shopping.unsorted', { count: memoryIds.length })}
      memoryIds={memoryIds}
      onSorted={onSorted}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
