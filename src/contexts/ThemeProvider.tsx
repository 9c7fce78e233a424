import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { renderPaperIcon } from '../components/UI/renderPaperIcon';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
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
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    systemUi.applyTheme(preference, theme.colors.background);
  }, [preference, systemUi, theme]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
