import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemoryAiStatus } from '../../../components/Provider/MemoryAiStatus';
import { FormDialog } from '../../../components/UI/FormDialog';
import { ListRow } from '../../../components/UI/ListRow';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { Typography } from '../../../components/UI/Typography';
import { useAiAvailability } from '../../../hooks/useAiAvailability';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import type { MemoryRecord } from '../../../types/record';

interface MemoryAiSectionProps {
  record: MemoryRecord;
}

export function MemoryAiSection({ record: { memory } }: MemoryAiSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aiQueue } = useServices();
  const { runAction } = useFeedback();
  const availability = useAiAvailability();
  const [isConfirming, setIsConfirming] = useState(false);
  const needsSetup = availability === 'notConfigured' || availability === 'disabled';
  const reprocessMemory = () => aiQueue.reprocessMemory(memory.id);

  const actionRow = needsSetup ? (
    <ListRow
      icon="key-outline"
      title={t(availability === 'disabled' ? 'ai.turnOn' : 'ai.addKey')}
      hasChevron
      onPress={() => navigation.navigate('AiSettings')}
    />
  ) : (
    <ListRow
      icon="sparkles-outline"
      title={t('ai.reprocess.open')}
      onPress={() => (memory.userEdited ? setIsConfirming(true) : runAction(reprocessMemory))}
    />
  );
  const isWithheld = !memory.keptFromAi && !memory.hasAiConsent;

  return (
    <>
      <MemoryAiStatus
        memory={memory}
        availability={availability}
        onRetry={() => runAction(() => aiQueue.retryMemory(memory.id))}
      />
      {!memory.keptFromAi && actionRow}
      <SwitchRow
        icon="lock-closed-outline"
        title={t('ai.keep.title')}
        subtitle={t(isWithheld ? 'ai.keep.withheldHint' : 'ai.keep.hint')}
        isOn={memory.keptFromAi}
        onChange={(isOn) => runAction(() => aiQueue.setMemoryKeptFromAi(memory.id, isOn))}
      />
      {isConfirming && (
        <FormDialog
          title={t('ai.reprocess.title')}
          submitLabel={t('ai.reprocess.confirm')}
          onSubmit={reprocessMemory}
          onClose={() => setIsConfirming(false)}
        >
          <Typography tone="muted">{t('ai.reprocess.message')}</Typography>
        </FormDialog>
      )}
    </>
  );
}
