import type { Named } from '@shared/contracts/fields';
import type { TransferMode } from '@shared/contracts/live-calls';
import type { TimelineEntry } from '@shared/contracts/timeline';
import type { Wording } from '@shared/language';
import type { Call } from './call';
import type { LineCommand, LineEvent } from './lines';

export interface Actor extends Named {
  isAdmin: boolean;
}

/** What a member asks for in the app. */
export type CallCommand =
  | { type: 'answer' | 'decline' | 'hang_up' | 'hold' | 'resume' }
  | { type: 'mute'; muted: boolean }
  | { type: 'record'; recording: boolean }
  | { type: 'send_digits'; digits: string }
  | { type: 'transfer'; targetType: 'member' | 'group'; targetId: string; mode: TransferMode; note: string | null }
  | { type: 'complete_transfer' | 'cancel_transfer' | 'swap_transfer' };

export type FlowEvent =
  | LineEvent
  /** A command repeated with the same `key` acts once. */
  | { type: 'command'; command: CallCommand; actor: Actor; key: string | null }
  /** The time that `nextDeadline` gave has come. */
  | { type: 'deadline' }
  /** Something changed for one of `awaitedMembers`. */
  | { type: 'availability_changed' }
  | { type: 'effect_failed'; effect: LineCommand }
  /** Nobody listened to the phone system for a while, and the keys pressed then are gone. */
  | { type: 'keys_lost' }
  /** The phone system restarted, and the call's lines went with it. */
  | { type: 'phone_system_lost' };

export interface CallRefusal {
  status: 400 | 403 | 404 | 409;
  code: string;
  wording: Wording;
}

export interface Step {
  /** The very object that was given, if the event changed nothing. */
  call: Call;
  /** To perform in order, once the step is saved. */
  effects: LineCommand[];
  /** To add to the timeline. */
  entries: TimelineEntry[];
  /** Whose phones start ringing. */
  rungMemberIds: string[];
  /** Where round robin goes on from. */
  groupAnswer: { groupId: string; memberId: string } | null;
  refusal?: undefined;
}

export interface Refused {
  refusal: CallRefusal;
}
