import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function BriefingScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
