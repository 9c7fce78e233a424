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
  // Every label that fits this share of the row gives its button the same width. The shares total
  // just under 100%, so that rounding cannot wrap the row.
  const minWidth = `${(99.9 + GAP_PERCENTAGE) / values.length - GAP_PERCENTAGE}%` as const;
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
    columnGap: `${GAP_PERCENTAGE}%`,
    rowGap: SPACE.s,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
