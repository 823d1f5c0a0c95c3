import type { Actor, CallCommand } from '../call-flow/events';
import { databaseDown } from '../http/refusals';

// What a request asks of the process that controls a phone system. Orders are plain JSON, to travel on the bus.

export interface DialOrder {
  type: 'dial';
  orgId: string;
  /** An order repeated with the same id places one call. */
  callId: string;
  memberId: string;
  /** The display number. */
  numberId: string | null;
  to: { e164: string } | { memberId: string };
}

export interface CommandOrder {
  type: 'command';
  orgId: string;
  callId: string;
  actor: Actor;
  command: CallCommand;
  key: string | null;
}

export type Order = DialOrder | CommandOrder;

export const orderPatienceMs = 10_000;

/** Refuses an order that the database holds up. `assertInTime` keeps it from acting after its sender was refused. */
export function withinPatience<Result>(work: (assertInTime: () => void) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let refusal: Error | undefined;
    const limit = setTimeout(() => reject((refusal = databaseDown())), orderPatienceMs);
    work(() => {
      if (refusal) throw refusal;
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(limit));
  });
}
