import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { Suggestion } from '../../rules/shopping/suggestions';
import { ChoiceChip } from '../UI/ChoiceChip';

interface ProductChipsProps {
  suggestions: Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
}

export function ProductChips({ suggestions, onSelect }: ProductChipsProps) {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <ChoiceChip
          key={suggestion.productKey}
          icon="add"
          label={suggestion.name}
          accessibilityLabel={t('shopping.composer.addSuggestion', { name: suggestion.name })}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.gutter, marginBottom: SPACE.xs },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.gutter },
});
