import { AppState } from 'react-native';
import { meKey } from '@/lib/auth/me';
import type { Services } from '@/lib/services';
import { refetch } from './query-cache';

/** Opens the socket and keeps the cache in step with the server, until the returned function is called. */
export function stayInSync({ link, queryClient, device }: Services, memberId: string) {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    link.wake();
    void refetch(queryClient);
  });

  const stops = [
    () => foreground.remove(),
    device.onNetworkChange(link.reconnect),
    link.subscribe('ready', () => refetch(queryClient)),
    link.subscribe('setup', ({ resource, id }) => {
      void refetch(queryClient, [resource]);
      const aboutMe = resource === 'members' && (id ?? memberId) === memberId;
      if (aboutMe || resource === 'organisation' || resource === 'licences') void refetch(queryClient, meKey);
    }),
    link.start(),
  ];
  return () => stops.forEach((stop) => stop());
}
