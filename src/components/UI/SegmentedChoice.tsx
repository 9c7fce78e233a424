import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface SegmentedChoiceProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

const GAP_PERCENTAGE = 2.5;

/** A labelled row of equally wide buttons, of which one is selected. Large text wraps the row. */
export function SegmentedChoice<Value extends string>(props: SegmentedChoiceProps<Value>) {
  const { label, isLabelHidden, values, selectedValue, getLabel, onSelect } = props;
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  // Every label that fits this share of the row gives its button the same width.
  const minWidth = `${(100 + GAP_PERCENTAGE) / values.length - GAP_PERCENTAGE}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!isLabelHidden && <Typography variant="label">{label}</Typography>}
      <View style={styles.segments}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <PressableArea
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[
                styles.segment,
                { minWidth, borderColor: colors.outline },
                isSelected && selectedStyle,
              ]}
            >
              <Typography variant="bodySmall" tone={isSelected ? 'onPrimary' : 'default'}>
                {getLabel(value)}
              </Typography>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    rowGap: SPACE.s,
  },
  segment: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
