import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { MAX_SCALED_FONT_SIZE, TEXT_STYLES } from '../../constants/theme';
import { useToneColour } from '../../hooks/useAppTheme';
import type { Tone } from '../../hooks/useAppTheme';

interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
}

export function Typography({
  variant = 'body',
  tone = 'default',
  style,
  ...rest
}: TypographyProps) {
  const color = useToneColour(tone);
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      {...rest}
      style={[textStyle, { color }, style]}
    />
  );
}
