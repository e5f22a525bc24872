import '@/lib/i18n';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarHost } from '@/components/overlays/SnackbarHost';
import { CrashScreen } from '@/components/states/CrashScreen';
import { createNavigationTheme, createPaperTheme } from '@/constants/libraryThemes';
import { darkColors, lightColors } from '@/constants/theme';
import { setApiUrl } from '@/lib/api/client';
import { startConnectivityMonitor } from '@/lib/connectivityMonitor';
import { discardCacheAfterCrash } from '@/lib/query/cachePersistence';
import { QueryProvider } from '@/lib/query/QueryProvider';
import { LiveUpdates } from '@/lib/realtime/LiveUpdates';
import { ColorsContext } from '@/lib/useColors';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { restoreTokens, useAuthStore, useUserId } from '@/stores/authStore';

function handleRenderError(): void {
  discardCacheAfterCrash();
  void hideSplashScreen();
}

export function App({ services }: { services: Services }): ReactElement | null {
  const isDark = useColorScheme() === 'dark';
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const navigationTheme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
  });
  const isAuthLoading = useAuthStore((state) => state.status === 'loading');
  const userId = useUserId();

  useEffect(() => {
    setApiUrl(services.apiUrl);
    void restoreTokens(services.tokenStorage);
    return startConnectivityMonitor(services.connectivity);
  }, [services]);

  if (isAuthLoading || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <ColorsContext value={isDark ? darkColors : lightColors}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
                  <QueryProvider key={userId} userId={userId}>
                    <NavigationContainer theme={navigationTheme} onReady={() => void hideSplashScreen()}>
                      <BottomSheetModalProvider>
                        <RootNavigator />
                      </BottomSheetModalProvider>
                      <LiveUpdates />
                    </NavigationContainer>
                  </QueryProvider>
                </ErrorBoundary>
                <SnackbarHost />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorsContext>
    </ServicesContext>
  );
}
