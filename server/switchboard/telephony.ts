import type { LineCommand, LineEvent, Sound } from '../call-flow/lines';

/** How long a line waits for a server. */
export const patienceSec = 15;

export interface Arrival {
  lineId: string;
  /** As the trunk spelled it. Null when withheld or absent. */
  from: string | null;
  /** As the trunk spelled it. */
  to: string;
  /** When the caller rang, in epoch ms. Opening hours are judged at this moment. */
  rangAt: number;
}

export interface TelephonyListener {
  /** On the first connection and after each gap. Events from a gap are lost. */
  connected(): void;
  disconnected(): void;
  arrived(arrival: Arrival): void;
  reported(event: LineEvent): void;
}

/** What exists on the phone system right now. */
export interface TelephonySnapshot {
  /** Epoch ms. A call older than this was lost in a restart of the phone system. */
  startedAt: number;
  /** `arrival` is set for lines that came in from the trunk. */
  lines: { lineId: string; status: 'dialling' | 'ringing' | 'up'; arrival: Arrival | null }[];
  bridges: { bridgeId: string; lineIds: string[] }[];
}

/** Carries SIP and audio, and decides nothing. */
export interface Telephony {
  /** Names the phone system, the same for every server that reaches it. */
  readonly node: string;
  /** Keeps reconnecting until `disconnect`, after which it may be called again. */
  connect(listener: TelephonyListener): void;
  disconnect(): Promise<void>;
  /** Works without `connect`, so that a standby can report its health. */
  isReachable(): Promise<boolean>;
  /** Whether the phone system answers, and the operator answers it. Works without `connect`. */
  isTrunkUp(): Promise<boolean>;
  /** Rejects when the command could not be carried out. */
  perform(command: LineCommand): Promise<void>;
  /** Gives up an unanswered caller, who then goes to the outage number or is refused, as when no server answers. */
  handBack(lineId: string): Promise<void>;
  snapshot(): Promise<TelephonySnapshot>;
  isPlaying(playbackId: string): Promise<boolean>;
  isRecording(recordingId: string): Promise<boolean>;
  /** A finished recording as 8 kHz mono WAV, or null when there is none. */
  fetchRecording(recordingId: string): Promise<Buffer | null>;
  deleteRecording(recordingId: string): Promise<void>;
  /** Replaces the table of company number → number to ring while no server answers. Both are E.164. */
  setOutageNumbers(outageNumbers: ReadonlyMap<string, string>): Promise<void>;
}

/** The phone system fetches each sound over HTTP, as 8 kHz mono WAV. */
export type TelephonyFactory = (soundUrl: (sound: Sound) => string) => Telephony;
