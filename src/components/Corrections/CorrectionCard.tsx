import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWording } from '../../hooks/useWording';
import { describeChanges } from '../../rules/corrections/describeChanges';
import type { EntryChange } from '../../types/correction';
import { OutlinedCard } from '../UI/OutlinedCard';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';

interface CorrectionCardProps {
  options: EntryChange[][];
  isDisabled: boolean;
  onApply: (changes: EntryChange[]) => void;
}

export function CorrectionCard({ options, isDisabled, onApply }: CorrectionCardProps) {
  const wording = useWording();
  const { t } = wording;
  const heading = t('corrections.heading', { count: options.length });
  useAnnouncement(heading);

  return (
    <OutlinedCard testID="correction-offer" style={styles.card}>
      <Typography variant="caption" tone="muted">
        {heading}
      </Typography>
      {options.map((changes, index) => {
        const { action, label, detail } = describeChanges(changes, wording);
        const actionLabel = t(`corrections.actions.${action}`);
        return (
          <View key={index} style={styles.option}>
            <View style={styles.texts}>
              <Typography variant="cardTitle">{label}</Typography>
              <Typography variant="bodySmall" tone="muted">
                {detail}
              </Typography>
            </View>
            <PillButton
              variant="tonal"
              label={actionLabel}
              accessibilityLabel={t('corrections.actionName', {
                action: actionLabel,
                label,
                detail,
              })}
              isDisabled={isDisabled}
              onPress={() => onApply(changes)}
            />
          </View>
        );
      })}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.s,
    marginVertical: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  option: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
