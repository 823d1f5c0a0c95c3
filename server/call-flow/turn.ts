import type { Named } from '@shared/contracts/fields';
import type { CallNotice } from '@shared/contracts/live-calls';
import type { TimelineEntry } from '@shared/contracts/timeline';
import type { Call, MemberParty, Party, Route } from './call';
import type { Step } from './events';
import type { Facts } from './facts';
import type { LineCommand } from './lines';

/** One step in the making. `call` is a private copy, which the rules change freely. */
export interface Turn {
  call: Call;
  facts: Facts;
  now: number;
  entries: TimelineEntry[];
  groupAnswer: Step['groupAnswer'];
  /** A member who has just accepted, and a caller who has just been sent on. `settle` takes it from there. */
  taker: MemberParty | null;
  onward: (Route & { caller: Party }) | null;
  /** Lines whose handsets should not show a missed call. */
  answeredElsewhere: Set<string>;
  /** Commands that leave no trace in the state. All others follow from it. */
  signals: LineCommand[];
}

export function newId({ call }: Turn): string {
  call.idCount += 1;
  return `${call.id}-${call.idCount}`;
}

export function note(turn: Turn, entry: TimelineEntry) {
  turn.entries.push(entry);
}

export function tell(turn: Turn, members: { id: string }[], kind: CallNotice['kind'], name: string | null = null) {
  if (members.length > 0) turn.call.notice = { at: turn.now, memberIds: members.map(({ id }) => id), kind, name };
}

export const named = ({ id, name }: Named): Named => ({ id, name });
