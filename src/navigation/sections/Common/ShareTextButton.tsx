import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/UI/RoundButton';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';

interface ShareTextButtonProps {
  /** Called on press, so the text is not built on each render. */
  getText: () => string;
}

export function ShareTextButton({ getText }: ShareTextButtonProps) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { runAction } = useFeedback();
  return (
    <RoundButton
      icon="share-outline"
      accessibilityLabel={t('common.share')}
      onPress={() => runAction(() => shareSheet.shareText(getText()))}
    />
  );
}
