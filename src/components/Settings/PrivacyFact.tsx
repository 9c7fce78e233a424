import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

interface PrivacyFactProps {
  icon: IconName;
  title: string;
  text: string;
}

export function PrivacyFact({ icon, title, text }: PrivacyFactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Typography variant="cardTitle" role="heading" aria-level={3}>
          {title}
        </Typography>
        <Typography variant="bodySmall" tone="muted">
          {text}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.m, paddingTop: SPACE.l },
  texts: { flex: 1, gap: SPACE.xs },
});
