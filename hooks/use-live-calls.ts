import { liveCallService } from '@/lib/calls/live-call-service';
import { isIncoming, isOwnCall } from '@/lib/calls/roles';
import type { LiveCall } from '@shared/contracts/live-calls';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from './use-me';
import { useMemberService } from './use-member-service';

export const useLiveCallService = () => useMemberService(liveCallService);

/** Redraws only when what `select` picks has changed. */
export function useLiveCalls<Picked>(select: (calls: LiveCall[]) => Picked): Picked {
  return useStore(
    useLiveCallService().store,
    useShallow(({ calls }) => select([...(calls?.values() ?? [])])),
  );
}

export const useLiveCall = (id: string) => useStore(useLiveCallService().store, ({ calls }) => calls?.get(id));

/** Redraws only when that part of the call has changed. Undefined once the call is over. */
export function useLiveCallPart<Part>(id: string, select: (call: LiveCall) => Part) {
  return useStore(
    useLiveCallService().store,
    useShallow(({ calls }) => {
      const call = calls?.get(id);
      return call && select(call);
    }),
  );
}

export const useCallOf = (memberId: string) => useLiveCalls((calls) => calls.find((call) => isOwnCall(call, memberId)));

export const useOwnCall = () => useCallOf(useMe().member.id);

export function useIncomingCall() {
  const { id } = useMe().member;
  const upToDate = useStore(useLiveCallService().store, (state) => state.upToDate);
  return useLiveCalls((calls) => (upToDate ? calls.find((call) => isIncoming(call, id)) : undefined));
}

export const useLiveCallCounts = () =>
  useLiveCalls((calls) => ({ live: calls.length, waiting: calls.filter((call) => call.waitingSince).length }));
