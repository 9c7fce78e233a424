import { useTheme } from 'react-native-paper';
import { MOTION_DURATION_MS } from '../constants/theme';
import type { AppTheme } from '../constants/theme';

const TONE_ROLES = {
  default: 'onSurface',
  muted: 'onSurfaceVariant',
  faint: 'outline',
  link: 'tertiary',
  error: 'error',
  success: 'success',
  onPrimary: 'onPrimary',
  onError: 'onError',
  onErrorContainer: 'onErrorContainer',
} as const;

/** A foreground colour by purpose. `faint` lacks the contrast for text and is for icons only. */
export type Tone = keyof typeof TONE_ROLES;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useToneColour(tone: Tone): string {
  return useAppTheme().colors[TONE_ROLES[tone]];
}

/** The duration of an animation in milliseconds, which is 0 under reduced motion. */
export function useMotionDuration(): number {
  return useAppTheme().animation.scale * MOTION_DURATION_MS;
}
