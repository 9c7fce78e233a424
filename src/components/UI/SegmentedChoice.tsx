import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface SegmentedChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A labelled row of equally wide buttons, of which one is selected. */
export function SegmentedChoice<Value extends string>(props: SegmentedChoiceProps<Value>) {
  const { label, values, selectedValue, getLabel, onSelect } = props;
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Typography variant="label">{label}</Typography>
      <View style={styles.segments}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <PressableArea
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.segment, { borderColor: colors.outline }, isSelected && selectedStyle]}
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
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
