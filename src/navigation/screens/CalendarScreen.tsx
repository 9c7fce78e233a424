import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

export function CalendarScreen() {
  return <ScreenFrame onBack={useGoBack()} />;
}
