import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { IconName } from '../../constants/icons';

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

/** Makes Paper components draw Ionicons, so that the app ships a single icon font. */
export function renderPaperIcon({ name, size, color }: PaperIconProps) {
  return <Ionicons name={name as IconName} size={size} color={color} aria-hidden />;
}
