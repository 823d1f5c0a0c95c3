import { useState } from 'react';
import { usePlaceCall } from './use-place-call';
import { useStableCallback } from './use-stable-callback';

/** One for a whole list of colleagues. `callingId` is the one whose call is slow to start. */
export function useCallColleague() {
  const { placeCall, placing } = usePlaceCall();
  const [calledId, setCalledId] = useState<string>();
  const call = useStableCallback((memberId: string) => {
    if (!placing) setCalledId(memberId);
    return placeCall({ memberId });
  });
  return { call, callingId: placing ? calledId : undefined };
}
