import { callEndpoints } from '@shared/contracts/live-calls';
import { limits } from '@shared/limits';
import type { Request } from 'express';
import type { CallCommand } from '../call-flow/events';
import { liveCallOf } from '../call-flow/views';
import { perMinute } from '../http/rate-limit';
import { route, type Actor } from '../http/route';
import type { Services } from '../services';
import { callsOfOrganisation } from '../switchboard/saved-calls';
import { dialOrder } from './dial';
import { keyTooLong } from './refusals';
import { mostUsedTransferTargets } from './transfer-targets';

function idempotencyKey(request: Request) {
  const key = request.get('Idempotency-Key') || null;
  if (key && key.length > limits.idempotencyKeyLength) throw keyTooLong();
  return key;
}

export function callRoutes({ db, clock, switchboard }: Services) {
  const countDial = perMinute(limits.dialsPerMemberPerMinute);

  function control({ actor, id, request }: { actor: Actor; id: string; request: Request }, command: CallCommand) {
    const { orgId, member } = actor;
    return switchboard.command({
      type: 'command',
      orgId,
      callId: id,
      actor: { id: member.id, name: member.name, isAdmin: member.role === 'admin' },
      command,
      key: idempotencyKey(request),
    });
  }

  return [
    route(callEndpoints.live, async ({ actor }) => {
      const calls = (await callsOfOrganisation(db, actor.orgId)).map(({ call }) => call);
      calls.sort((first, second) => first.startedAt - second.startedAt);
      return { items: calls.map((call) => liveCallOf(call, clock.now())), nextCursor: null };
    }),
    route(callEndpoints.transferTargets, async ({ actor }) => ({
      items: await mostUsedTransferTargets(db, actor.orgId, actor.member.id),
      nextCursor: null,
    })),
    route(callEndpoints.dial, async ({ actor, body, request }) => {
      const { setup } = await switchboard.factsAt(actor.orgId, clock.now());
      const order = dialOrder(actor, body, setup, idempotencyKey(request));
      await countDial(actor.member.id);
      return switchboard.dial(order);
    }),
    route(callEndpoints.answer, (asked) => control(asked, { type: 'answer' })),
    route(callEndpoints.decline, (asked) => control(asked, { type: 'decline' })),
    route(callEndpoints.hold, (asked) => control(asked, { type: 'hold' })),
    route(callEndpoints.resume, (asked) => control(asked, { type: 'resume' })),
    route(callEndpoints.hangUp, (asked) => control(asked, { type: 'hang_up' })),
    route(callEndpoints.mute, (asked) => control(asked, { type: 'mute', ...asked.body })),
    route(callEndpoints.record, (asked) => control(asked, { type: 'record', ...asked.body })),
    route(callEndpoints.sendDigits, (asked) => control(asked, { type: 'send_digits', ...asked.body })),
    route(callEndpoints.transfer, (asked) => control(asked, { type: 'transfer', ...asked.body })),
    route(callEndpoints.completeTransfer, (asked) => control(asked, { type: 'complete_transfer' })),
    route(callEndpoints.cancelTransfer, (asked) => control(asked, { type: 'cancel_transfer' })),
    route(callEndpoints.swapTransfer, (asked) => control(asked, { type: 'swap_transfer' })),
  ];
}
