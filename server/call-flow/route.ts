import type { Party, Route } from './call';
import type { Turn } from './turn';

const maxHops = 25;

/** False once the call has taken too many. */
export function takeHop({ call }: Turn): boolean {
  call.hops += 1;
  return call.hops <= maxHops;
}

/** Sends the caller on from the present phase. */
export function route(turn: Turn, caller: Party, onward: Route) {
  turn.onward = { ...onward, caller };
}
