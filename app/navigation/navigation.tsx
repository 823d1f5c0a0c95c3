import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useColors } from '@/components/ui/theme-scope';
import { pagePaths } from '@/lib/navigation/routes';
import { Frame } from './frame';
import { linking, type StackParams } from './linking';
import { LiveParts } from './live-parts';
import { screenLayout } from './screen-layout';
import { Tabs } from './tabs';
import { useScreens } from './use-screens';

const Stack = createNativeStackNavigator<StackParams>();
const documentTitle = { enabled: false };
// Since iOS 26 a swipe anywhere goes back, also one along a seek bar.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/** Another record of the same kind is another page, with its own way back. */
const recordOf = ({ params }: { params?: object }) => (params as { id?: string } | undefined)?.id;

export function Navigation() {
  const pages = useScreens(pagePaths);
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle} onReady={() => setReady(true)}>
      <Frame>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {pages.map((page) => (
            <Stack.Screen key={page.name} {...page} getId={recordOf} layout={screenLayout} />
          ))}
        </Stack.Navigator>
      </Frame>
      {ready && <LiveParts />}
      <ConfirmDialog />
    </NavigationContainer>
  );
}
