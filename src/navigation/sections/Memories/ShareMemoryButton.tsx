import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/useLocale';
import { formatSharedMemory } from '../../../rules/sharing/formatSharedMemory';
import type { MemoryRecord } from '../../../types/record';
import { ShareTextButton } from '../Common/ShareTextButton';

interface ShareMemoryButtonProps {
  record: MemoryRecord;
}

export function ShareMemoryButton({ record }: ShareMemoryButtonProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  return <ShareTextButton getText={() => formatSharedMemory(record, { t, dates })} />;
}
