import { useCurrentRoute, useNavigate } from './use-navigate';
import { useWide } from './use-wide';

/** On a desk the Calls tab has the member's own call beside the list, so the call screen is needed only elsewhere. */
export function useOwnCallScreen() {
  const nav = useNavigate();
  const route = useCurrentRoute();
  const wide = useWide();
  const shown = route === 'ActiveCall' || (wide && route === 'Calls');

  function open() {
    if (shown) return;
    if (wide && (route === 'Home' || route === 'Dialer')) nav.open('Calls');
    else if (route === 'Dialer') nav.replace('ActiveCall');
    else nav.open('ActiveCall');
  }

  return { shown, open };
}
