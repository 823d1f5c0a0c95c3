import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useCurrentRoute, useNavigate } from './use-navigate';
import { useWide } from './use-wide';

/** On a desk the Calls tab has the member's own call beside the list, so the call screen is needed only elsewhere. */
const showsOwnCall = (route: string | undefined, wide: boolean) =>
  route === 'ActiveCall' || (wide && route === 'Calls');

export const useOwnCallShown = () => showsOwnCall(useCurrentRoute(), useWide());

export function useOpenOwnCall() {
  const root = useContext(NavigationContainerRefContext);
  const nav = useNavigate();
  const wide = useWide();
  return () => {
    // Read only now, since the member may have moved on while a request was under way.
    const route = root?.getCurrentRoute()?.name;
    if (showsOwnCall(route, wide)) return;
    if (wide && (route === 'Home' || route === 'Dialer')) nav.open('Calls');
    else if (route === 'Dialer') nav.replace('ActiveCall');
    else nav.open('ActiveCall');
  };
}
