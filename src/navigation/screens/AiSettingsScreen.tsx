import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function AiSettingsScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
