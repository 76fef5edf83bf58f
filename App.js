import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RootNavigator from './components/navigation/RootNavigator';
import RecoveryBoundary from './components/recovery/RecoveryBoundary';
import SnackbarHost from './components/ui/feedback/SnackbarHost';
import { ICON_FONT_FILES } from './components/ui/text/Icon';
import FeatureProviders from './context/FeatureProviders';
import { ServicesContext } from './context/ServicesContext';
import { SnackbarProvider } from './context/SnackbarContext';
import { ThemeProvider } from './context/ThemeContext';
import { createQueryClient } from './services/queryClient';
import { registerServiceWorker } from './services/serviceWorker';
import { TITLE_BAR_HEIGHT } from './styles/metrics';
import { FONT_FILES } from './styles/typeScale';

preventAutoHideAsync();
registerServiceWorker();

/** `services` is { api, billing, push }, handed in by the entry point. */
export default function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <SnackbarProvider>
              <ThemeProvider>
                <RecoveryBoundary>
                  <FeatureProviders>
                    <RootNavigator />
                  </FeatureProviders>
                </RecoveryBoundary>
                <SnackbarHost topOffset={TITLE_BAR_HEIGHT} />
              </ThemeProvider>
            </SnackbarProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
