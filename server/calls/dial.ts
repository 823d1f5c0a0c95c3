import type { OutputOf } from '@shared/contracts/endpoint';
import type { callEndpoints } from '@shared/contracts/live-calls';
import { displayNumberOf } from '@shared/phone/display-number';
import { isShortNumber } from '@shared/phone/phone-number';
import type { RoutingSetup } from '@shared/routing/routing-setup';
import { randomUUID } from 'node:crypto';
import { v5 as uuidFrom } from 'uuid';
import type { Actor } from '../http/route';
import { toAllowedE164 } from '../phone/allowed-number';
import type { DialOrder } from '../switchboard/orders';
import { noSingleParty, notDisplayable, shortNumber } from './refusals';

type DialRequest = OutputOf<typeof callEndpoints.dial, 'body'>;

function partyOf({ organisation }: Actor, { to, memberId }: DialRequest): DialOrder['to'] {
  if (memberId && to === undefined) return { memberId };
  if (memberId || to === undefined) throw noSingleParty();
  if (isShortNumber(to)) throw shortNumber();
  return { e164: toAllowedE164(to, organisation, 'to') };
}

export function dialOrder(actor: Actor, request: DialRequest, setup: RoutingSetup, key: string | null): DialOrder {
  const { orgId, member } = actor;
  const to = partyOf(actor, request);
  const number = displayNumberOf([...setup.numbers.values()], request.displayNumberId ?? member.displayNumberId);
  // A standing choice falls back quietly. One made for this call is not swapped for a number that the member never saw.
  if (request.displayNumberId && number?.id !== request.displayNumberId) throw notDisplayable();
  const callId = key ? uuidFrom(key, member.id) : randomUUID();
  return { type: 'dial', orgId, callId, memberId: member.id, numberId: number?.id ?? null, to };
}
