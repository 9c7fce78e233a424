import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { screenPadding } from '../UI/ScreenFrame';
import { Typography } from '../UI/Typography';
import { LineDrawing } from './LineDrawing';
import type { Drawing } from './slideDrawings';

interface SlideProps extends PropsWithChildren {
  drawing: Drawing;
  headline: string;
  text: string;
}

export function Slide({ drawing, headline, text, children }: SlideProps) {
  useAnnouncement(headline);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenPadding, styles.content]}
    >
      <LineDrawing drawing={drawing} />
      <View style={styles.texts}>
        <Typography variant="screenTitle" role="heading" style={styles.centred}>
          {headline}
        </Typography>
        <Typography tone="muted" style={styles.centred}>
          {text}
        </Typography>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: SPACE.xl,
  },
  texts: { gap: SPACE.m, paddingTop: SPACE.xl, paddingBottom: SPACE.m },
  centred: { textAlign: 'center' },
});
