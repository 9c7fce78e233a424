import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { IconName } from '../../constants/icons';

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

// The Material icon names that the date and time pickers request.
const MATERIAL_EQUIVALENTS: Record<string, IconName> = {
  'calendar-blank': 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

/** Makes Paper components draw Ionicons, so that the app ships a single icon font. */
export function renderPaperIcon({ name, size, color }: PaperIconProps) {
  const iconName = MATERIAL_EQUIVALENTS[name] ?? (name as IconName);
  return <Ionicons name={iconName} size={size} color={color} aria-hidden />;
}
