import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/frame/error-boundary';
import { cn } from '@/components/ui/cn';
import { Loading } from '@/components/ui/loading';
import { ThemeScope, useScheme } from '@/components/ui/theme-scope';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useWide } from '@/hooks/use-wide';
import { isTab, type RouteName } from '@/lib/navigation/routes';

export function useSchemeOf(name: RouteName | undefined) {
  const scheme = useScheme();
  return name === 'ActiveCall' ? 'call' : scheme;
}

function ScreenLayout({ name, children }: { name: RouteName; children: ReactNode }) {
  const focused = useIsFocused();
  const wide = useWide();
  const typing = useKeyboardShown();
  const { bottom } = useSafeAreaInsets();
  const reachesBottom = !typing && (wide || !isTab(name));
  return (
    // A browser would let the keyboard wander into the tabs that lie behind. Hidden this way, and with the navigator's
    // pointer setting stopped from being inherited, they keep their layout and cost nothing until they show again.
    <ThemeScope
      scheme={useSchemeOf(name)}
      className={cn('bg-background', !focused && 'web:[content-visibility:hidden]')}
    >
      <View
        role="main"
        className="flex-1 web:pointer-events-auto"
        style={{ paddingBottom: reachesBottom ? bottom : 0 }}
      >
        <ErrorBoundary>
          <Suspense fallback={<Loading />}>{children}</Suspense>
        </ErrorBoundary>
      </View>
    </ThemeScope>
  );
}

export const screenLayout = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <ScreenLayout name={route.name as RouteName}>{children}</ScreenLayout>
);
