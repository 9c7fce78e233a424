import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE, TEXT_STYLES } from '../../constants/theme';
import { PlainInput } from '../UI/PlainInput';

interface ThoughtInputProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

function getTextStyle({ length }: string) {
  if (length <= 120) return TEXT_STYLES.display;
  return length <= 280 ? TEXT_STYLES.lead : TEXT_STYLES.body;
}

export function ThoughtInput({ text, onChangeText, autoFocus }: ThoughtInputProps) {
  const { t } = useTranslation();
  return (
    <PlainInput
      accessibilityLabel={t('capture.fieldLabel')}
      placeholder={t('capture.placeholder')}
      value={text}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      multiline
      style={[styles.input, getTextStyle(text)]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 96, marginTop: SPACE.m, textAlignVertical: 'top' },
});
