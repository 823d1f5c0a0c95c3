import type { Step } from '../call-flow/events';
import type { Topic } from '../events/bus';

/** What other calls need to know of a live call. */
export interface CallOutline {
  startedAt: number;
  awaitedIds: string[];
  /** What this call's own legs would show if a forwarded phone sent them back in. */
  echoCallerIds: string[];
}

export interface StepNews {
  /** The process that saved the step. */
  sender: string;
  orgId: string;
  callId: string;
  /** Null once the call has ended. */
  outline: CallOutline | null;
  /** Whose reservation changed. */
  memberIds: string[];
  groupAnswer: Step['groupAnswer'];
}

export const stepNews: Topic<StepNews> = { name: 'step' };
