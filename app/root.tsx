import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { Suspense, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/frame/error-boundary';
import { GestureRoot } from '@/components/ui/gesture-root';
import { Toast } from '@/components/ui/toast';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/lib/services';
import { AppTheme } from './app-theme';
import { Gate } from './gate';

const fonts = { Inter_300Light, Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

export function Root({ services: starting }: { services: Promise<Services> }) {
  const [services, setServices] = useState<Services>();
  const [fontsLoaded, fontError] = useFonts(fonts);
  const ready = services && (fontsLoaded || fontError);

  useEffect(() => void starting.then(setServices), [starting]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppTheme>
            <ErrorBoundary>
              <Suspense>
                <GestureRoot>
                  <Gate />
                </GestureRoot>
              </Suspense>
            </ErrorBoundary>
            <Toast />
          </AppTheme>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
