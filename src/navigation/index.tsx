import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppTheme, useMotionDuration } from '../hooks/useAppTheme';
import { useSettings } from '../hooks/useSettings';
import { IncomingShareRouter } from './IncomingShareRouter';
import { NotificationRouter } from './NotificationRouter';
import { LINKING } from './routes';
import type { RouteParameters } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { AboutScreen } from './screens/AboutScreen';
import { AiSettingsScreen } from './screens/AiSettingsScreen';
import { AskScreen } from './screens/AskScreen';
import { BriefingScreen } from './screens/BriefingScreen';
import { CalendarScreen } from './screens/CalendarScreen';
import { CaptureScreen } from './screens/CaptureScreen';
import { FirstRunScreen } from './screens/FirstRunScreen';
import { HomeScreen } from './screens/HomeScreen';
import { MemoryDetailScreen } from './screens/MemoryDetailScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TasksScreen } from './screens/TasksScreen';
import { ToBuyScreen } from './screens/ToBuyScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

function useNavigationTheme() {
  const { dark, colors } = useAppTheme();
  return useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors.background, dark]);
}

export function AppNavigator() {
  const { t } = useTranslation();
  const { isFirstRunComplete } = useSettings();
  const theme = useNavigationTheme();
  const isMotionReduced = useMotionDuration() === 0;
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        // A link that arrives during the first run opens once the first run is complete.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {isFirstRunComplete ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="MemoryDetail" component={MemoryDetailScreen} />
            <Stack.Screen name="Tasks" component={TasksScreen} />
            <Stack.Screen name="Ask" component={AskScreen} />
            <Stack.Screen name="Briefing" component={BriefingScreen} />
            <Stack.Screen name="ToBuy" component={ToBuyScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
      {isReady && isFirstRunComplete && (
        <>
          <NotificationRouter />
          <IncomingShareRouter />
        </>
      )}
    </NavigationContainer>
  );
}
