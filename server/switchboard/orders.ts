import type { Actor, CallCommand } from '../call-flow/events';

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

/** An order that has not begun by then is dropped, so that it cannot act long after its sender was refused. */
export const orderPatienceMs = 10_000;
