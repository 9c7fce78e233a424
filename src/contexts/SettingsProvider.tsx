import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useServices } from '../hooks/useServices';
import { SettingsContext } from '../hooks/useSettings';
import { STORED_DATA_KEY } from '../hooks/useStoredData';
import type { Settings } from '../types/settings';
import { ThemeProvider } from './ThemeProvider';

interface SettingsProviderProps extends PropsWithChildren {
  initialSettings: Settings;
}

/** Provides the stored settings and the theme that they select. */
export function SettingsProvider({ initialSettings, children }: SettingsProviderProps) {
  const services = useServices();
  const { data: settings } = useQuery({
    queryKey: [STORED_DATA_KEY, 'settings'],
    queryFn: services.settings.getSettings,
    initialData: initialSettings,
    // Background work can commit between the initial read and the first render.
    refetchOnMount: 'always',
  });
  return (
    <SettingsContext value={settings}>
      <ThemeProvider preference={settings.theme} systemUi={services.systemUi}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}
