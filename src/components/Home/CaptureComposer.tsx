import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ComposerPill } from '../UI/ComposerPill';
import { PressableArea } from '../UI/PressableArea';
import { RoundButton } from '../UI/RoundButton';
import { Typography } from '../UI/Typography';

interface CaptureComposerProps {
  onType: () => void;
  onSpeak: () => void;
}

export function CaptureComposer({ onType, onSpeak }: CaptureComposerProps) {
  const { t } = useTranslation();
  return (
    <ComposerPill>
      <PressableArea aria-label={t('home.capture')} onPress={() => onType()} style={styles.prompt}>
        <Typography tone="muted">{t('home.capturePlaceholder')}</Typography>
      </PressableArea>
      <RoundButton
        icon="mic"
        variant="solid"
        accessibilityLabel={t('home.speak')}
        onPress={onSpeak}
      />
    </ComposerPill>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
