import type { Call } from '../call-flow/call';
import { awaitedMembers, hasEnded } from '../call-flow/holdings';
import { ringsOf } from '../call-flow/ring';
import type { CallOutline } from './topics';

export function outlineOf(call: Call): CallOutline | null {
  if (hasEnded(call)) return null;
  // Where handsets show the caller's number, a second call from that number may be real. A phone that has rung was not
  // forwarded straight back, so it is then taken to be.
  const showsCaller = call.direction === 'inbound' && call.handsetCallerId === call.fromE164;
  const mayEcho = ringsOf(call).filter(({ pickedUp, rangAt }) => !pickedUp && !(showsCaller && rangAt !== null));
  return {
    startedAt: call.startedAt,
    awaitedIds: awaitedMembers(call),
    echoCallerIds: [...new Set(mayEcho.map(({ dial }) => dial.callerId))],
  };
}
