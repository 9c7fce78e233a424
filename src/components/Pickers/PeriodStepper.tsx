import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { Icon } from '../UI/Icon';
import { PressableArea } from '../UI/PressableArea';
import { RoundButton } from '../UI/RoundButton';
import { Typography } from '../UI/Typography';

interface PeriodStepperProps {
  /** The name of the displayed month or year. */
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (stepCount: number) => void;
  /** Turns the title into a button that opens or closes the list of months. */
  monthList?: { isExpanded: boolean; onToggle: () => void };
}

export function PeriodStepper(props: PeriodStepperProps) {
  const { title, previousLabel, nextLabel, onStep, monthList } = props;
  useChangeAnnouncement(title);
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-back"
        accessibilityLabel={previousLabel}
        onPress={() => onStep(-1)}
      />
      {monthList ? (
        <PressableArea
          aria-expanded={monthList.isExpanded}
          onPress={() => monthList.onToggle()}
          style={styles.button}
        >
          <Typography variant="cardTitle" style={styles.buttonText}>
            {title}
          </Typography>
          <Icon name={monthList.isExpanded ? 'caret-up' : 'caret-down'} size={14} />
        </PressableArea>
      ) : (
        <Typography variant="dialogTitle" role="heading" aria-level={2} style={styles.heading}>
          {title}
        </Typography>
      )}
      <RoundButton
        icon="chevron-forward"
        accessibilityLabel={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACE.xs },
  heading: { flex: 1, textAlign: 'center' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttonText: { flexShrink: 1, textAlign: 'center' },
});
