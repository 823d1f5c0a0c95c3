import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { Platform } from 'react-native';
import { pagePaths, tabPaths, type PageParams, type TabParams } from '@/lib/navigation/routes';

export type StackParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> };

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['luuri://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A page opened by its address still has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...pagePaths },
  },
};
