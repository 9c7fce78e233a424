import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { Dictation } from '../../hooks/useDictation';
import { ComposerPill } from '../UI/ComposerPill';
import { PlainInput } from '../UI/PlainInput';
import { RoundButton } from '../UI/RoundButton';
import { DictationMessages } from './DictationMessages';

interface DictationComposerProps {
  dictation: Dictation;
  fieldLabel: string;
  placeholder: string;
  submitLabel: string;
  submitIcon: IconName;
  onSubmit: () => void;
  autoFocus?: boolean;
}

/** A one-line field with a microphone and a submit button. */
export function DictationComposer(props: DictationComposerProps) {
  const { dictation, fieldLabel, placeholder, submitLabel, submitIcon, onSubmit } = props;
  const { t } = useTranslation();
  const hasText = dictation.text.trim() !== '';

  function submitText() {
    dictation.abort();
    if (hasText) onSubmit();
  }

  return (
    <>
      <DictationMessages dictation={dictation} />
      <ComposerPill>
        <PlainInput
          accessibilityLabel={fieldLabel}
          placeholder={dictation.isListening ? t('dictation.listening') : placeholder}
          value={dictation.text}
          onChangeText={dictation.handleTyping}
          onSubmitEditing={submitText}
          submitBehavior="submit"
          enterKeyHint="send"
          autoFocus={props.autoFocus}
          style={styles.input}
        />
        <RoundButton
          icon={dictation.isListening ? 'stop' : 'mic'}
          variant={hasText ? 'plain' : 'solid'}
          accessibilityLabel={t(dictation.isListening ? 'dictation.stop' : 'dictation.start')}
          onPress={dictation.toggle}
        />
        {hasText && (
          <RoundButton
            icon={submitIcon}
            variant="solid"
            accessibilityLabel={submitLabel}
            onPress={submitText}
          />
        )}
      </ComposerPill>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
