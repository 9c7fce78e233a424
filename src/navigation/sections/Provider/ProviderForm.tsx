import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConsentText } from '../../../components/Provider/ConsentText';
import { ProviderField } from '../../../components/Provider/ProviderField';
import { ProviderTestPanel } from '../../../components/Provider/ProviderTestPanel';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { PillButton } from '../../../components/UI/PillButton';
import { SPACE } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useProviderFields } from '../../../hooks/useProviderFields';
import { useProviderTest } from '../../../hooks/useProviderTest';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { getNextProviderStatus, UNTESTED_STATUS } from '../../../rules/organising/failurePolicy';
import { ProviderKeyField } from './ProviderKeyField';
import { ProviderModelField } from './ProviderModelField';
import { WaitingNotesSwitch } from './WaitingNotesSwitch';

interface ProviderFormProps {
  onSaved?: () => void;
  /** Reports whether the form holds a key that is not saved and has not failed Test. */
  onUnsavedKeyChange: (hasUnsavedKey: boolean) => void;
}

export function ProviderForm({ onSaved, onUnsavedKeyChange }: ProviderFormProps) {
  const { t } = useTranslation();
  const { provider } = useServices();
  const { showMessage } = useFeedback();
  const settings = useSettings();
  const fields = useProviderFields();
  const test = useProviderTest(fields);
  const [sendsWaitingNotes, setSendsWaitingNotes] = useState(true);

  const saving = useAsyncAction(async () => {
    if (!fields.validateFields()) return;
    await provider.saveProvider({ ...fields.input, sendsWaitingNotes, testResult: test.result });
    Keyboard.dismiss();
    fields.resetFields();
    test.clearResult();
    showMessage({ text: t('ai.form.saved') });
    onSaved?.();
  });

  const isSaved = settings.hasCustomKey && !fields.hasChanges;
  const typedStatus = test.result && getNextProviderStatus(UNTESTED_STATUS, test.result.errorCode);
  // On a small screen the field with the error may be scrolled out of view.
  const errorMessage = fields.hasDisplayedErrors
    ? t('ai.form.hasErrors')
    : (saving.errorMessage ?? test.errorMessage);
  const hasUnsavedKey = fields.input.key !== '' && !test.result?.errorCode;
  useEffect(() => {
    onUnsavedKeyChange(hasUnsavedKey);
    return () => onUnsavedKeyChange(false);
  }, [hasUnsavedKey, onUnsavedKeyChange]);

  return (
    <View style={styles.form}>
      <ProviderField
        label={t('ai.form.address')}
        hint={t('ai.form.addressHint')}
        inputMode="url"
        {...fields.getFieldProps('address')}
      />
      <ProviderKeyField fields={fields} />
      <View>
        <ProviderModelField fields={fields} />
        <ProviderTestPanel
          status={isSaved ? settings : typedStatus}
          result={test.result}
          isSaved={isSaved}
          isRunning={test.isRunning}
          onTest={test.run}
        />
      </View>
      <ConsentText address={fields.input.address} />
      {!isSaved && <WaitingNotesSwitch isOn={sendsWaitingNotes} onChange={setSendsWaitingNotes} />}
      {errorMessage && <NoticeBanner variant="error" message={errorMessage} />}
      <PillButton
        label={t('ai.form.save')}
        isBusy={saving.isRunning}
        isDisabled={isSaved || test.isRunning}
        onPress={saving.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.m, paddingVertical: SPACE.l },
});
