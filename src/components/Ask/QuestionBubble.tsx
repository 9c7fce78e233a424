import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Typography } from '../UI/Typography';

export function QuestionBubble({ question }: { question: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Typography tone="onPrimary" role="heading" aria-level={2}>
        {question}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: SPACE.l,
    marginBottom: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.dialog,
    borderBottomRightRadius: 6,
  },
});
