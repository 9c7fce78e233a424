import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import type { IconName } from '../../constants/icons';
import { useWording } from '../../hooks/useWording';
import { describeSuggestion } from '../../rules/sorting/describeSuggestions';
import type { Suggestion } from '../../rules/sorting/suggestions';
import { ChoiceChip } from '../UI/ChoiceChip';
import { Typography } from '../UI/Typography';
import { WrappingRow } from '../UI/WrappingRow';

interface SuggestionChipsProps {
  /** Null when the text is not English. */
  suggestions: Suggestion[] | null;
  isAdded: (suggestion: Suggestion) => boolean;
  onChange: (suggestion: Suggestion, isAdded: boolean) => void;
}

function chooseIcon(suggestion: Suggestion): IconName {
  switch (suggestion.type) {
    case 'reminder':
      return suggestion.reminder.repeat ? 'repeat-outline' : 'notifications-outline';
    case 'item':
      return suggestion.item.kind === 'buy' ? 'basket-outline' : 'checkbox-outline';
    case 'category':
      return CATEGORY_ICONS[suggestion.category];
  }
}

export function SuggestionChips({ suggestions, isAdded, onChange }: SuggestionChipsProps) {
  const { t } = useTranslation();
  const wording = useWording();
  if (suggestions?.length === 0) return null;
  return (
    <View>
      <Typography variant="caption" tone="muted">
        {t(suggestions ? 'sorting.chipsHint' : 'sorting.englishOnly')}
      </Typography>
      <WrappingRow>
        {suggestions?.map((suggestion) => (
          <ChoiceChip
            key={suggestion.key}
            label={describeSuggestion(suggestion, suggestions, wording)}
            icon={chooseIcon(suggestion)}
            trailingIcon={isAdded(suggestion) ? 'close' : undefined}
            isSelected={isAdded(suggestion)}
            onPress={() => onChange(suggestion, !isAdded(suggestion))}
          />
        ))}
      </WrappingRow>
    </View>
  );
}
