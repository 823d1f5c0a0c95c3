import type { CallRecord } from '@shared/contracts/call-records';
import type { LiveCall } from '@shared/contracts/live-calls';
import type { Queries } from '../database/database';

interface StartedRecording {
  orgId: string;
  callId: string;
  recordingId: string;
  kind: 'conversation' | 'voicemail';
  /** The phone system that holds the audio. */
  node: string;
}

export interface EndedCall {
  call: CallRecord;
  /** The other party. Null when withheld or internal. */
  outsideE164: string | null;
  parts: { memberId: string; talkSec: number }[];
}

/** How features take part in calls. Those given `tx` commit with the call's step, or not at all. */
export interface CallHooks {
  recordingStarted?(tx: Queries, recording: StartedRecording): Promise<unknown>;
  /** The call's log row, timeline and parts are already written in `tx`. */
  callEnded?(tx: Queries, ended: EndedCall): Promise<unknown>;
  /** Null when any recording may have ended unreported, as after a gap in the link. No call waits for this. */
  recordingEnded?(recordingId: string | null): unknown;
  /** A person has been connected for the first time. No call waits for this. */
  callAnswered?(call: CallRecord): unknown;
  /** These members' phones have been dialled. No call waits for this. */
  membersRung?(call: LiveCall, memberIds: string[]): unknown;
}
