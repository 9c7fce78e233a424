import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from './contexts/FeedbackProvider';
import { LocaleProvider } from './contexts/LocaleProvider';
import { QueryProvider } from './contexts/QueryProvider';
import { SettingsProvider } from './contexts/SettingsProvider';
import { ThemeProvider } from './contexts/ThemeProvider';
import { useAppFonts } from './hooks/useAppFonts';
import { RecoveryContext } from './hooks/useRecovery';
import { useRuntime } from './hooks/useRuntime';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation';
import { RecoveryScreen } from './navigation/screens/RecoveryScreen';
import { createI18n } from './services/localisation';
import type { Ports } from './services/ports';
import type { Runtime } from './services/startRuntime';

interface AppProps {
  ports: Ports;
  /** Gives the entry point access to the services each time they start. */
  onRuntimeStarted?: (runtime: Runtime) => void;
}

function RunningApp({ runtime }: { runtime: Runtime }) {
  return (
    <ServicesContext value={runtime.services}>
      <QueryProvider>
        <LocaleProvider>
          <SettingsProvider initialSettings={runtime.initialSettings}>
            <FeedbackProvider>
              <AppNavigator />
            </FeedbackProvider>
          </SettingsProvider>
        </LocaleProvider>
      </QueryProvider>
    </ServicesContext>
  );
}

export function App({ ports, onRuntimeStarted }: AppProps) {
  const [i18n] = useState(() => createI18n(ports.systemSettings.getLocale()));
  const areFontsReady = useAppFonts();
  const { state, retryStart, openRecovery } = useRuntime(ports, i18n);
  useEffect(() => {
    if (state.status === 'running') onRuntimeStarted?.(state.runtime);
  }, [onRuntimeStarted, state]);
  if (!areFontsReady || state.status === 'starting') return null;

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        {state.status === 'failed' ? (
          <ThemeProvider preference={state.theme} systemUi={ports.systemUi}>
            <RecoveryScreen
              ports={ports}
              cause={state.cause}
              hasRetryFailed={state.hasRetryFailed}
              onRetry={retryStart}
            />
          </ThemeProvider>
        ) : (
          // Dialogs render outside their screen, so the screen's own boundary misses their errors.
          <ErrorBoundary fallback={null} onError={() => openRecovery('crash')}>
            <RecoveryContext value={openRecovery}>
              <RunningApp runtime={state.runtime} />
            </RecoveryContext>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
