import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function AskScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
