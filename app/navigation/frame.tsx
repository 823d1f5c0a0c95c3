import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OwnCallBar } from '@/components/calls/own-call-bar';
import { OfflineBanner } from '@/components/frame/offline-banner';
import { Logo } from '@/components/ui/logo';
import { ThemeScope, type Scheme } from '@/components/ui/theme-scope';
import { useCurrentRoute, useNavigate } from '@/hooks/use-navigate';
import { useWide } from '@/hooks/use-wide';
import { tabOf } from '@/lib/navigation/routes';
import { useSchemeOf } from './screen-layout';
import { TabButtons } from './tab-buttons';

function Rail() {
  const navigate = useNavigate();
  const route = useCurrentRoute();
  return (
    <View
      role="navigation"
      className="w-24 items-center gap-4 border-r border-border bg-surface px-2"
      style={{ paddingTop: useSafeAreaInsets().top + 12 }}
    >
      <Logo size={40} />
      <ScrollView className="-mx-2 self-stretch" contentContainerClassName="px-2 py-1">
        <TabButtons rail current={route && tabOf(route)} onOpen={navigate.open} />
      </ScrollView>
    </View>
  );
}

const Bars = memo(function Bars({ scheme }: { scheme: Scheme }) {
  return (
    <ThemeScope scheme={scheme} className="flex-none bg-background">
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      <View style={{ height: useSafeAreaInsets().top }} />
      <OfflineBanner />
      <OwnCallBar />
    </ThemeScope>
  );
});

const BarsInScreenColours = () => <Bars scheme={useSchemeOf(useCurrentRoute())} />;

/** What stays in place around every screen: the side rail on a desk, the offline banner and the call bar. */
export function Frame({ children }: { children: ReactNode }) {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {wide && <Rail />}
      <View className="flex-1">
        <BarsInScreenColours />
        {children}
      </View>
    </View>
  );
}
