import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { IconName } from '../../constants/icons';
import { useToneColour } from '../../hooks/useAppTheme';
import type { Tone } from '../../hooks/useAppTheme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. The control that contains it provides the accessible name. */
export function Icon({ name, size = 22, tone = 'default' }: IconProps) {
  return <Ionicons name={name} size={size} color={useToneColour(tone)} aria-hidden />;
}
