import type { TelephonyFactory } from '@/server/switchboard/telephony';

// Everything outside the server that a call scenario touches. A party is named by its number in E.164.

/** What happens when the switchboard dials a number. */
export type Handset =
  /** Rings until picked up, refused or cancelled. Every number starts like this. */
  | 'rings'
  /** The operator's voicemail: answers after 300 ms without ringing, speaks in the party's voice, presses nothing. */
  | 'operator_voicemail'
  | 'busy'
  | 'unreachable'
  | 'unknown_number'
  /** The trunk answers 503. */
  | 'trunk_refuses';

/** A party's number, or one of the switchboard's own sounds. */
export type Heard = `+${string}` | 'music' | 'ringback' | 'speech';

export interface PhoneLine {
  /** The party at this end. Once the line is up they talk without a pause. */
  readonly number: string;
  /** The caller ID on the party's screen. Null on a line that the party dialled. */
  readonly callerId: string | null;
  /** `ringing` lasts until the line is answered, whichever end dialled. `refused` ends a party's own unanswered call. */
  status(): 'ringing' | 'up' | 'ended' | 'refused';
  pickUp(): Promise<void>;
  refuse(): Promise<void>;
  hangUp(): Promise<void>;
  /** Presses the keys one after another, each held for `holdMs`. */
  press(keys: string, options?: { holdMs?: number }): Promise<void>;
  /** The keys that the switchboard has sent to this party. */
  digitsReceived(): string;
  /** What the party hears now, sorted. Empty is silence. An unanswered caller told of ringing hears `ringback`. */
  hearing(): Promise<Heard[]>;
  /** The text of each message and prompt that the party has heard start, in order. The voicemail tone is `beep`. */
  messagesHeard(): string[];
}

export interface OutsideCall {
  from: string;
  /** The company number, spelled as the trunk sends it. */
  to: string;
  /** How the trunk spells the caller's number, when not as `from`. */
  spelled?: string;
  withheld?: boolean;
}

export interface PhoneWorld {
  /** For the server under test. */
  readonly telephony: TelephonyFactory;
  dial(call: OutsideCall): Promise<PhoneLine>;
  setHandset(number: string, handset: Handset): void;
  /** Every line that the switchboard has dialled to the number, oldest first, those that failed at once included. */
  ringsAt(number: string): PhoneLine[];
  /** The numbers of the parties whose voices are in a WAV recording, sorted. */
  voicesIn(recording: Buffer): Promise<string[]>;
  /** Lets time pass for the phones and the server alike. */
  pass(seconds: number): Promise<void>;
  /** The ids of what still exists on the phone system. */
  leftovers(): Promise<{ lines: string[]; bridges: string[] }>;
  close(): Promise<void>;
}
