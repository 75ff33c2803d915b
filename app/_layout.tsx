import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MissingSettingsScreen } from '@/components/missing-settings-screen';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { Toasts } from '@/components/ui/toasts';
import { useLanding } from '@/hooks/account/use-landing';
import { queryClient } from '@/hooks/query-client';
import { useAppStart } from '@/hooks/use-app-start';
import { startCrashReports } from '@/lib/account/crash-reports';
import { backendSettings } from '@/lib/settings';

export { CrashScreen as ErrorBoundary } from '@/components/account/crash-screen';

void SplashScreen.preventAutoHideAsync();

const Routes = () => {
  const landing = useLanding();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={landing === '/'} redirectTo={landing}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={landing === '/start'} redirectTo={landing}>
        <Stack.Screen name="start" />
      </Stack.Protected>
      <Stack.Protected guard={landing === '/welcome'} redirectTo={landing}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
};

const RootLayout = () => {
  const started = useAppStart();
  useEffect(() => {
    if (!started) return;
    SplashScreen.hide();
    // Only now, so that the first screen never waits for Sentry to load.
    void startCrashReports();
  }, [started]);

  if (!started) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {backendSettings ? <Routes /> : <MissingSettingsScreen />}
        <Toasts />
      </KeyboardProvider>
    </QueryClientProvider>
  );
};

export default RootLayout;
