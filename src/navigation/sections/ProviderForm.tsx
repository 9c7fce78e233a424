import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConsentText } from '../../components/Provider/ConsentText';
import { KeyStatusTag } from '../../components/Provider/KeyStatusTag';
import { ProviderField } from '../../components/Provider/ProviderField';
import { TestResultBanner } from '../../components/Provider/TestResultBanner';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { PillButton } from '../../components/UI/PillButton';
import { SPACE } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useProviderFields } from '../../hooks/useProviderFields';
import { useProviderTest } from '../../hooks/useProviderTest';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { getNextProviderStatus, UNTESTED_STATUS } from '../../rules/organising/failurePolicy';
import { ProviderKeyField } from './ProviderKeyField';
import { ProviderModelField } from './ProviderModelField';
import { UnsavedKeyGuard } from './UnsavedKeyGuard';
import { WaitingNotesSwitch } from './WaitingNotesSwitch';

interface ProviderFormProps {
  onSaved?: () => void;
  /** Whether leaving the screen asks before it discards a key that has not failed Test. */
  confirmsDiscard?: boolean;
}

export function ProviderForm({ onSaved, confirmsDiscard }: ProviderFormProps) {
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
  const status = isSaved ? settings : typedStatus;
  const pauseReason = test.result || test.isRunning ? null : status?.aiPauseReason;
  const errorMessage = saving.errorMessage ?? test.errorMessage;
  const hasUnsavedKey = fields.input.key !== '' && !test.result?.errorCode;

  return (
    <View style={styles.form}>
      <ProviderField
        label={t('ai.form.address')}
        hint={t('ai.form.addressHint')}
        inputMode="url"
        {...fields.getFieldProps('address')}
      />
      <View>
        <ProviderModelField fields={fields} />
        <ProviderKeyField fields={fields} />
      </View>
      {status && <KeyStatusTag status={status.keyStatus} />}
      <ConsentText address={fields.input.address} />
      {!isSaved && <WaitingNotesSwitch isOn={sendsWaitingNotes} onChange={setSendsWaitingNotes} />}
      {test.result && <TestResultBanner errorCode={test.result.errorCode} isSaved={isSaved} />}
      {pauseReason && (
        <NoticeBanner
          variant="error"
          message={t('ai.queue.paused', { cause: t(`ai.errors.${pauseReason}`) })}
        />
      )}
      {errorMessage && <NoticeBanner variant="error" message={errorMessage} />}
      <View style={styles.buttons}>
        <View style={styles.button}>
          <PillButton
            label={t('ai.test.run')}
            variant="outlined"
            isBusy={test.isRunning}
            isDisabled={saving.isRunning}
            onPress={test.run}
          />
        </View>
        <View style={styles.button}>
          <PillButton
            label={t('ai.form.save')}
            isBusy={saving.isRunning}
            isDisabled={isSaved || test.isRunning}
            onPress={saving.run}
          />
        </View>
      </View>
      {confirmsDiscard && <UnsavedKeyGuard hasUnsavedKey={hasUnsavedKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.m, paddingVertical: SPACE.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  button: { flexGrow: 1, flexBasis: 120 },
});
