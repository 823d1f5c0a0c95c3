import { defineMemberService } from '@/lib/auth/member-scope';
import { callEndpoints } from '@shared/contracts/live-calls';
import { createLiveCalls } from './live-calls';

export const liveCallService = defineMemberService(({ api, link }) => {
  const liveCalls = createLiveCalls(async () => (await api.call(callEndpoints.live)).items);
  link.subscribe('ready', liveCalls.refresh);
  // Nothing rings after a failed fetch, and only the Calls tab has a Retry.
  link.subscribe('heartbeat', () => {
    const { error, fetching } = liveCalls.store.getState();
    return error && !fetching && liveCalls.refresh();
  });
  link.subscribe('call', ({ call }) => liveCalls.receive(call));
  link.subscribe('call_ended', ({ call }) => liveCalls.receive(call));
  return liveCalls;
});
