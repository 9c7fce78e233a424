import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { SPACE, TEXT_STYLES } from '../../constants/theme';
import { PlainInput } from '../UI/PlainInput';

interface ThoughtInputProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
  isListening: boolean;
}

function getTextStyle(text: string) {
  if (text.length <= 120) return TEXT_STYLES.display;
  return text.length <= 280 ? TEXT_STYLES.lead : TEXT_STYLES.body;
}

/**
 * An input without focus does not scroll to new text. During dictation, an invisible copy of the
 * text therefore stretches the input to its full height, and the surrounding view scrolls instead.
 */
export function ThoughtInput({ text, onChangeText, autoFocus, isListening }: ThoughtInputProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const textStyle = getTextStyle(text);
  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {isListening && (
        <Text aria-hidden style={[textStyle, styles.invisible]}>
          {text}
        </Text>
      )}
      <PlainInput
        accessibilityLabel={t('capture.fieldLabel')}
        placeholder={t('capture.placeholder')}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        multiline
        style={[StyleSheet.absoluteFill, styles.input, textStyle]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexBasis: 0, minHeight: 144, marginVertical: SPACE.m },
  content: { flexGrow: 1 },
  invisible: { opacity: 0 },
  input: { textAlignVertical: 'top' },
});
