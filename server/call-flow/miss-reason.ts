import type { MissReason } from '@shared/contracts/call-records';
import type { Call } from './call';

const weakestFirst: (MissReason | null)[] = [null, 'left_in_menu', 'nobody_available', 'nobody_answered', 'closed'];

/** A call may meet several reasons on its way. The one that tells the most stays. */
export function blame(call: Call, reason: MissReason) {
  if (weakestFirst.indexOf(reason) > weakestFirst.indexOf(call.missReason)) call.missReason = reason;
}
