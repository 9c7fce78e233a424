import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useStoredData } from '../../../hooks/useStoredData';

interface WaitingNotesSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function WaitingNotesSwitch({ isOn, onChange }: WaitingNotesSwitchProps) {
  const { t } = useTranslation();
  const { data: count } = useStoredData(['waitingNoteCount'], ({ provider }) =>
    provider.countWaitingNotes(),
  );
  if (!count) return null;
  return (
    <SwitchRow
      title={t('ai.consent.sendWaiting', { count })}
      subtitle={t('ai.consent.sendWaitingHint')}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
