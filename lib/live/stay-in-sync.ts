import { AppState } from 'react-native';
import type { Services } from '@/lib/services';
import { followSetup } from './follow-setup';
import { refetch } from '@/lib/api/query-cache';

/** The first two change in the device's own apps. The others hold links to audio, which run out. */
const changedWithoutEvent = ['permission', 'device-contacts', 'call', 'messages'];

/** Opens the socket and keeps the cache in step with the server, until the returned function is called. */
export function stayInSync({ api, link, queryClient, device }: Services) {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    link.wake();
    for (const kind of changedWithoutEvent) void refetch(queryClient, [kind]);
  });

  const stops = [
    () => foreground.remove(),
    device.onNetworkChange(link.reconnect),
    link.subscribe('ready', () => refetch(queryClient)),
    followSetup({ api, link, queryClient }),
    link.start(),
  ];
  return () => stops.forEach((stop) => stop());
}
