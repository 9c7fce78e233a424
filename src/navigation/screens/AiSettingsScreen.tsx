import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/UI/FormDialog';
import { ListRow } from '../../components/UI/ListRow';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { SwitchRow } from '../../components/UI/SwitchRow';
import { Typography } from '../../components/UI/Typography';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { ProviderForm } from '../sections/Provider/ProviderForm';
import { UnsavedInputGuard } from '../sections/Common/UnsavedInputGuard';

export function AiSettingsScreen() {
  const { t } = useTranslation();
  const { provider } = useServices();
  const { aiEnabled, hasCustomKey } = useSettings();
  const updateSettings = useSettingsUpdate();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [removalCount, setRemovalCount] = useState(0);
  const [hasUnsavedKey, setHasUnsavedKey] = useState(false);

  async function removeKey() {
    await provider.removeKey();
    setRemovalCount(removalCount + 1);
  }

  return (
    <ScreenFrame title={t('ai.title')} onBack={useGoBack()}>
      <SwitchRow
        icon="sparkles-outline"
        title={t('ai.useAi.title')}
        subtitle={t(aiEnabled ? 'ai.useAi.on' : 'ai.useAi.off')}
        isOn={aiEnabled}
        onChange={(isOn) => updateSettings({ aiEnabled: isOn })}
      />
      {/* Remounting discards the test result of the removed key. */}
      <ProviderForm key={removalCount} onUnsavedKeyChange={setHasUnsavedKey} />
      {hasCustomKey && (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('ai.removal.open')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <FormDialog
          title={t('ai.removal.title')}
          submitLabel={t('common.remove')}
          isDestructive
          onSubmit={removeKey}
          onClose={() => setIsConfirmingRemoval(false)}
        >
          <Typography tone="muted">{t('ai.removal.message')}</Typography>
        </FormDialog>
      )}
      <UnsavedInputGuard
        {...t('ai.unsavedKey', { returnObjects: true })}
        hasUnsavedInput={hasUnsavedKey}
      />
    </ScreenFrame>
  );
}
