import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function SettingsScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
