import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { Suspense, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/frame/error-boundary';
import { GestureRoot } from '@/components/ui/gesture-root';
import { Toast } from '@/components/ui/toast';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/lib/services';
import { AppTheme } from './app-theme';
import { loadFonts } from './fonts';
import { Gate } from './gate';

export function Root({ services: starting }: { services: Promise<Services> }) {
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    // Without its fonts the app still works, in the system's.
    Promise.all([starting, loadFonts().catch(() => {})]).then(
      ([started]) => setServices(started),
      // Thrown while drawing, so that the app fails in the open and does not sit behind its splash.
      (error: unknown) =>
        setServices(() => {
          throw error;
        }),
    );
  }, [starting]);
  useEffect(() => {
    if (services) hideSplash();
  }, [services]);
  if (!services) return null;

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
