import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function AboutScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
