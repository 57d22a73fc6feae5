import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InAppBanner, OfflineBanner } from './components/ui/Banners';
import { fontFiles } from './constants/typography';
import { queryClient } from './lib/queryClient';
import { watchConnection } from './lib/watchConnection';
import { Root } from './navigation/Root';
import { restoreSession, useSession } from './store/session';

SplashScreen.preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  const restored = useSession((session) => session.restored);
  const ready = restored && Boolean(fontsLoaded || fontsFailed || Platform.OS === 'web');

  useEffect(() => {
    restoreSession();
    return watchConnection();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <OfflineBanner />
        {/* Measured again, since the offline banner may already clear the status bar. */}
        <SafeAreaProvider>
          <Root />
          <InAppBanner />
        </SafeAreaProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
