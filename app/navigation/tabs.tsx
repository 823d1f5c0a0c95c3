import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useWide } from '@/hooks/use-wide';
import { tabPaths, type TabName, type TabParams } from '@/lib/navigation/routes';
import { screenLayout } from './screen-layout';
import { TabButtons } from './tab-buttons';
import { useScreens } from './use-screens';

const Tab = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const wide = useWide();
  const typing = useKeyboardShown();
  const open = useStableCallback((name: TabName) => navigation.navigate(name, undefined, { merge: true }));
  if (wide || typing) return null;
  return (
    <View role="navigation" className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <TabButtons current={state.routes[state.index]?.name} onOpen={open} />
    </View>
  );
}

export function Tabs() {
  const tabs = useScreens(tabPaths);
  if (tabs.length === 0) return null;
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
