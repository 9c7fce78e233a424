import { useTranslation } from 'react-i18next';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';
import { useStoredData } from '../../hooks/useStoredData';
import type { ScreenProps } from '../routes';
import { MemoryContent } from '../sections/Memories/MemoryContent';
import { ShareMemoryButton } from '../sections/Memories/ShareMemoryButton';

export function MemoryDetailScreen({ route }: ScreenProps<'MemoryDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useStoredData(['record', id], ({ memories }) => memories.getRecord(id));
  const record = query.data;

  return (
    <ScreenFrame onBack={goBack} actions={record && <ShareMemoryButton record={record} />}>
      {record ? (
        <MemoryContent key={id} record={record} onDeleted={goBack} />
      ) : (
        <QueryFallback query={query}>
          <EmptyMessage icon="document-outline" message={t('common.errors.memoryNotFound')} />
        </QueryFallback>
      )}
    </ScreenFrame>
  );
}
