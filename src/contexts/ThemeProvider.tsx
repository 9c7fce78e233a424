import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DialogHost } from '../components/UI/DialogHost';
import { renderPaperIcon } from '../components/UI/renderPaperIcon';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import type { SystemUi } from '../services/ports/system';
import type { ThemePreference } from '../types/settings';

interface ThemeProviderProps extends PropsWithChildren {
  preference: ThemePreference;
  systemUi: SystemUi;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

/** Applies the theme. The splash screen stays until it mounts, so no frame has the wrong one. */
export function ThemeProvider({ preference, systemUi, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const animationScale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(
    () => ({ ...(isDark ? DARK_THEME : LIGHT_THEME), animation: { scale: animationScale } }),
    [animationScale, isDark],
  );

  useEffect(() => {
    systemUi.applyTheme(preference, theme.colors.background);
  }, [preference, systemUi, theme]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* PaperProvider resets the animation scale of a custom theme to 1. */}
      <PaperThemeProvider theme={theme}>
        <DialogHost>{children}</DialogHost>
      </PaperThemeProvider>
    </PaperProvider>
  );
}
