import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme';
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
  return <Text {...rest} style={[TEXT_STYLES[variant], { color }, style]} />;
}
