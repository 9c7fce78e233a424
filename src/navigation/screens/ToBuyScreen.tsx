import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function ToBuyScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
