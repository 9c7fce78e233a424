import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { CATEGORIES } from '../../types/memory';
import type { Category } from '../../types/memory';
import { ChoiceChip } from '../UI/ChoiceChip';

interface CategoryFilterProps {
  /** Null selects all categories. */
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...CATEGORIES].map((category) => (
        <ChoiceChip
          key={category ?? 'all'}
          label={category ? t(`common.categories.${category}`) : t('home.allCategories')}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.gutter, marginTop: 6 },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.gutter },
});
