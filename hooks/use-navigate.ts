import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { isTab, type RouteName, type RouteParams } from '@/lib/navigation/routes';

type Destination<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [name: Name, params?: RouteParams[Name]]
  : [name: Name, params: RouteParams[Name]];

/** A tab that is given no parameters keeps the ones it has. */
const toTab = (screen: RouteName, params?: object) => StackActions.popTo('Tabs', { screen, params, merge: !params });

/** A record that is open further down is gone back to. Moving its page to the top would freeze a phone's stack. */
const toPage = (page: RouteName, params?: object) =>
  CommonActions.navigate(page, params, { pop: params !== undefined && 'id' in params });

/** Reaches tabs and pages alike by name, from anywhere in the signed-in app. */
export function useNavigate() {
  const root = useContext(NavigationContainerRefContext);
  return useMemo(
    () => ({
      open<Name extends RouteName>(...[name, params]: Destination<Name>) {
        root?.dispatch(isTab(name) ? toTab(name, params) : toPage(name, params));
      },
      replace<Name extends RouteName>(...[name, params]: Destination<Name>) {
        root?.dispatch(isTab(name) ? toTab(name, params) : StackActions.replace(name, params));
      },
      back() {
        if (root?.canGoBack()) root.goBack();
      },
    }),
    [root],
  );
}

/** The parameters of the screen that this is in. The name only chooses their type. */
export const useParams = <Name extends RouteName>(_name: Name) =>
  useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];

export function useCurrentRoute() {
  const root = useContext(NavigationContainerRefContext);
  const subscribe = useCallback((onChange: () => void) => root?.addListener('state', onChange) ?? (() => {}), [root]);
  return useSyncExternalStore(subscribe, () =>
    root?.isReady() ? (root.getCurrentRoute()?.name as RouteName | undefined) : undefined,
  );
}
