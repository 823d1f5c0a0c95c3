import type { Background, EndCause, HangUpReason, Sound } from '../../server/call-flow/lines';
import type { Arrival } from '../../server/switchboard/telephony';

/** One phone's connection to the switchboard. It stays readable after it has ended. */
export interface Line {
  readonly id: string;
  /** The phone's own number. Null when withheld. */
  readonly number: string | null;
  /** What its display says: the number that it dialled, or the caller ID that it is rung with. */
  readonly shows: string;
  /** Set when the phone placed the call. */
  readonly arrival: Arrival | null;
  readonly startedAt: number;
  status: 'dialling' | 'ringing' | 'up' | 'ended';
  answeredAt: number | null;
  ending: { by: 'phone'; cause: EndCause } | { by: 'switchboard'; reason: HangUpReason } | null;
  /** False while the dialplan holds the line, because no server has taken it. */
  controlled: boolean;
  bridgeId: string | null;
  muted: boolean;
  sound: Sound | null;
  background: Background | null;
  /** Every sound that started playing, oldest first. */
  readonly heard: Sound[];
  receivedDigits: string;
}

export const newLine = (
  fields: Pick<Line, 'id' | 'number' | 'shows' | 'arrival' | 'startedAt' | 'controlled'>,
): Line => ({
  ...fields,
  status: 'dialling',
  answeredAt: null,
  ending: null,
  bridgeId: null,
  muted: false,
  sound: null,
  background: null,
  heard: [],
  receivedDigits: '',
});

/** Ringback comes from the caller's own network until the switchboard answers. */
export const backgroundOf = (line: Line): Background | null =>
  line.arrival && line.status === 'ringing' ? 'ringback' : line.background;
