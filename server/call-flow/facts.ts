import type { ChosenState } from '@shared/contracts/presence';
import type { Target } from '@shared/contracts/targets';
import type { RoutingSetup } from '@shared/routing/routing-setup';

export interface MemberFacts {
  id: string;
  name: string;
  /** Null also when the organisation bars calls to it. */
  mobileNumber: string | null;
  licensed: boolean;
  connectOnPickup: boolean;
  /** Null is voicemail. */
  fallback: Target | null;
  /** The choice after the return time and working hours have had their say. Calls do not enter into it. */
  state: ChosenState;
  returnsAt: number | null;
  /** The call that is ringing them or that they are in. */
  reservedCallId: string | null;
  inCall: boolean;
}

/** All that a step knows of the world outside its call. */
export interface Facts {
  /** Epoch ms. */
  now: number;
  setup: RoutingSetup;
  /** Undefined for anyone who is not a member of the call's organisation. */
  member(id: string): MemberFacts | undefined;
  /** Whether a call that is ahead of this one in line is waiting for the member. */
  isAwaitedByEarlierCall(memberId: string): boolean;
}
