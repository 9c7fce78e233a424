import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import { FONT_FAMILY, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLocale } from '../../hooks/useLocale';
import { getExcerptText } from '../../rules/answers/describeMatch';
import type { MemoryMatch } from '../../types/answer';
import { foldText, joinDetails } from '../../utils/text';
import { Icon } from '../UI/Icon';
import { OutlinedCard } from '../UI/OutlinedCard';
import { PressableArea } from '../UI/PressableArea';
import { Typography } from '../UI/Typography';

interface SourceCardProps {
  match: MemoryMatch;
  onOpenMemory: (memoryId: string) => void;
}

const DISC_SIZE = 40;

export const SourceCard = memo(function SourceCard({ match, onOpenMemory }: SourceCardProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { colors } = useAppTheme();
  const matchColours = { color: colors.onSurface, backgroundColor: colors.secondaryContainer };
  const excerpt = match.excerpt.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="matching-word" style={[styles.match, matchColours]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
  const isTitleQuoted = foldText(getExcerptText(match)) === foldText(match.title);

  return (
    <OutlinedCard testID="source-card" style={styles.card}>
      <PressableArea onPress={() => onOpenMemory(match.id)} style={styles.row}>
        <View style={[styles.disc, { backgroundColor: colors.secondaryContainer }]}>
          <Icon name={CATEGORY_ICONS[match.category]} />
        </View>
        <View style={styles.texts}>
          <Typography variant="cardTitle">{isTitleQuoted ? excerpt : match.title}</Typography>
          {match.correction && <Typography variant="bodySmall">{match.correction}</Typography>}
          {excerpt.length > 0 && !isTitleQuoted && (
            <Typography variant="bodySmall" tone="muted">
              {excerpt}
            </Typography>
          )}
          <Typography variant="caption" tone="muted">
            {joinDetails([
              match.openItemCount > 0 && t('ask.openItems', { count: match.openItemCount }),
              t('ask.savedOn', { date: dates.formatDate(match.savedOn) }),
            ])}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </PressableArea>
    </OutlinedCard>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  card: { marginVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
  match: { fontFamily: FONT_FAMILY.medium },
});
