import type { CallStatus } from '@shared/contracts/call-records';
import type { Call, Dial, MemberParty, Party, Phase, PhaseNamed, Playback } from '../call';
import type { Background, EndCause } from '../lines';
import type { Turn } from '../turn';

/** Those who hear `conversation` hear each other. */
export type Hearing = Background | 'conversation' | 'silence' | Playback;

export interface Seat {
  party: Party;
  hears: Hearing;
  /** Set until a dialled line is answered. */
  dial?: Dial;
}

/** What every phase says of itself. The commands for the phone system follow from how `seats` changes. */
export interface PhaseRules<Name extends Phase['name']> {
  /** Who is in the call and what each one hears, apart from the members being rung. */
  seats(phase: PhaseNamed<Name>): Seat[];
  status(phase: PhaseNamed<Name>, call: Call): CallStatus;
  /** A party hung up. Without a rule the call ends. */
  left?(turn: Turn, phase: PhaseNamed<Name>, party: Party, cause: EndCause): void;
  /** The phase's playback is over. */
  played?(turn: Turn, phase: PhaseNamed<Name>, failed: boolean): void;
  /** The phase's `until` has come. */
  timedOut?(turn: Turn, phase: PhaseNamed<Name>): void;
  pressed?(turn: Turn, phase: PhaseNamed<Name>, digit: string): void;
  /** A key may have been pressed while nobody listened. */
  keysLost?(turn: Turn, phase: PhaseNamed<Name>): void;
  /** A seat's dialled line was answered. */
  answered?(turn: Turn, phase: PhaseNamed<Name>): void;
  /** The phase's hunt found a member. */
  accepted?(turn: Turn, phase: PhaseNamed<Name>, taker: MemberParty): void;
  /** The phase's hunt found nobody. */
  unanswered?(turn: Turn, phase: PhaseNamed<Name>): void;
}
