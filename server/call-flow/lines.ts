import type { Language } from '@shared/language';
import type { PromptName } from './prompts';

// A line is one party's connection to the switchboard. Every id but an arriving line's is chosen by the call flow.

export type Sound =
  | { kind: 'prompt'; name: PromptName; language: Language }
  | { kind: 'file'; file: string }
  | { kind: 'speech'; text: string; language: Language }
  | { kind: 'tone' };

export type Background = 'ringback' | 'music';

export type HangUpReason = 'normal' | 'answered_elsewhere' | 'busy' | 'congestion' | 'unknown_number';

/** Each command is safe to send again, except `send_digits`. One aimed at a line that has gone does nothing. */
export type LineCommand =
  | { type: 'dial'; lineId: string; to: string; callerId: string; timeoutSec: number }
  /** Tells an unanswered caller's network that the call is ringing. */
  | { type: 'signal_ringing'; lineId: string }
  | { type: 'answer'; lineId: string }
  | { type: 'hang_up'; lineId: string; reason: HangUpReason }
  /** Plays the sounds in order and reports one `playback_ended`. The line is answered and outside any bridge. */
  | { type: 'play'; lineId: string; playbackId: string; sounds: Sound[] }
  | { type: 'stop_playback'; playbackId: string }
  /** Goes on until stopped. The line is answered and outside any bridge. */
  | { type: 'start_background'; lineId: string; background: Background }
  | { type: 'stop_background'; lineId: string; background: Background }
  /** Makes the bridge if it does not exist. `recorded` says that a line in it will be recorded. */
  | { type: 'join_bridge'; bridgeId: string; lineIds: string[]; recorded?: boolean }
  | { type: 'leave_bridge'; bridgeId: string; lineId: string }
  | { type: 'destroy_bridge'; bridgeId: string }
  /** Silences what the line's party says. */
  | { type: 'set_muted'; lineId: string; muted: boolean }
  | { type: 'send_digits'; lineId: string; digits: string }
  /** Records what the party says, until they hang up, press # or `maxSec` passes. */
  | { type: 'record_voicemail'; lineId: string; recordingId: string; maxSec: number }
  /** Records what the party says and hears, in any bridge, until stopped or the line ends. */
  | { type: 'record_conversation'; lineId: string; recordingId: string }
  | { type: 'set_recording_paused'; recordingId: string; paused: boolean }
  | { type: 'stop_recording'; recordingId: string };

export type EndCause = 'normal' | 'busy' | 'declined' | 'no_answer' | 'unreachable' | 'unknown_number' | 'network';

export type LineEvent =
  | { type: 'line_ringing'; lineId: string }
  /** Only for lines that the switchboard dialled. */
  | { type: 'line_answered'; lineId: string }
  | { type: 'line_ended'; lineId: string; cause: EndCause }
  | { type: 'digit'; lineId: string; digit: string }
  | { type: 'playback_ended'; lineId: string; playbackId: string; failed: boolean }
  | { type: 'recording_ended'; recordingId: string; failed: boolean };
