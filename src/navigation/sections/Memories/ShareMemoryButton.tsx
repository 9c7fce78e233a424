import { useWording } from '../../../hooks/useWording';
import { formatSharedMemory } from '../../../rules/sharing/formatSharedMemory';
import type { MemoryRecord } from '../../../types/record';
import { ShareTextButton } from '../Common/ShareTextButton';

interface ShareMemoryButtonProps {
  record: MemoryRecord;
}

export function ShareMemoryButton({ record }: ShareMemoryButtonProps) {
  const wording = useWording();
  return <ShareTextButton getText={() => formatSharedMemory(record, wording)} />;
}
