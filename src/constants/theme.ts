import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLOURS, LIGHT_COLOURS } from './colours';

export const FONT_FAMILY = {
  light: 'Roboto_300Light',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
} as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { tag: 8, button: 12, card: 16, dialog: 24, pill: 32 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
/** The system's text size enlarges no text beyond this, so a title's longest word fits a line. */
export const MAX_SCALED_FONT_SIZE = 48;
export const MOTION_DURATION_MS = 200;

export const SHADOW = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.12)',
} as const;

// Each weight is a separate family, so `fontWeight` stays at 400 to prevent synthetic bolding.
function defineTextStyle(
  weight: keyof typeof FONT_FAMILY,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  const fontFamily = FONT_FAMILY[weight];
  return { fontFamily, fontWeight: '400', fontSize, lineHeight, letterSpacing } as const;
}

export const TEXT_STYLES = {
  clock: defineTextStyle('light', 40, 48),
  screenTitle: defineTextStyle('regular', 30, 36, -1.2),
  display: defineTextStyle('light', 28, 36, -0.8),
  dialogTitle: defineTextStyle('light', 24, 30),
  lead: defineTextStyle('light', 20, 28, -0.3),
  section: defineTextStyle('medium', 20, 26, -0.3),
  cardTitle: defineTextStyle('medium', 17, 22, -0.3),
  body: defineTextStyle('regular', 16, 24),
  bodySmall: defineTextStyle('regular', 14, 20),
  label: defineTextStyle('medium', 15, 20),
  caption: defineTextStyle('regular', 13, 18),
};

const fonts = configureFonts({
  config: {
    ...configureFonts({ config: { fontFamily: FONT_FAMILY.regular, fontWeight: '400' } }),
    headlineSmall: TEXT_STYLES.dialogTitle,
    titleMedium: TEXT_STYLES.cardTitle,
    bodyLarge: TEXT_STYLES.body,
    bodyMedium: TEXT_STYLES.bodySmall,
    labelLarge: TEXT_STYLES.label,
  },
});

export const LIGHT_THEME = { ...MD3LightTheme, colors: LIGHT_COLOURS, fonts };
export const DARK_THEME = { ...MD3DarkTheme, colors: DARK_COLOURS, fonts };

export type AppTheme = typeof LIGHT_THEME;
