import type { Named } from '@shared/contracts/fields';
import type { Target } from '@shared/contracts/targets';
import type { RoutedGroup } from '@shared/routing/routing-setup';
import type { Hunt, Otherwise, Party, PhaseNamed, Transfer } from '../call';
import { groupHunt, memberHunt } from '../hunt';
import { blame } from '../miss-reason';
import { route } from '../route';
import { timings } from '../timings';
import { noteHandover, noteTransfer } from '../transfer-entry';
import { named, note, type Turn } from '../turn';
import { failDialling } from './dialling';
import type { PhaseRules } from './phase-rules';
import { enterTalking } from './enter-talking';
import { enterUnreachable } from './unreachable';

/** The caller waits alone while members are rung. */
export function enterRinging(
  turn: Turn,
  caller: Party,
  hunt: Hunt,
  otherwise: Otherwise,
  transfer: Transfer | null = null,
) {
  blame(turn.call, 'nobody_available');
  turn.call.phase = { name: 'ringing', caller, hunt, transfer, otherwise };
}

export function ringMember(turn: Turn, caller: Party, member: Named) {
  enterRinging(turn, caller, memberHunt(member, timings.memberRing), { kind: 'unreachable' });
}

const overflowOf = (group: RoutedGroup): Target => ({ type: group.overflowTargetType, id: group.overflowTargetId });

/** Once answered, a call stays with the group that it came through. */
function creditGroup({ call }: Turn, group: Named) {
  if (call.answeredAt === null || !call.group) call.group = named(group);
}

export function ringGroup(turn: Turn, caller: Party, group: RoutedGroup) {
  creditGroup(turn, group);
  enterRinging(turn, caller, groupHunt(turn, group, null), { kind: 'overflow', target: overflowOf(group) });
}

export function transferBlind(turn: Turn, caller: Party, hunt: Hunt, transfer: Transfer) {
  const group = turn.facts.setup.groups.get(hunt.target.id);
  if (group) creditGroup(turn, group);
  if (transfer.from) turn.call.waitingSince = turn.now;
  turn.call.tried = [hunt.target.id];
  const otherwise: Otherwise = group ? { kind: 'overflow', target: overflowOf(group) } : { kind: 'recall' };
  enterRinging(turn, caller, hunt, otherwise, { ...transfer, mode: 'blind' });
}

type FailedTransfer = Pick<PhaseNamed<'ringing'>, 'caller' | 'transfer'>;

function returnToGroup(turn: Turn, { caller, transfer }: FailedTransfer) {
  const group = turn.facts.setup.groups.get(turn.call.group?.id ?? '');
  if (!group) return route(turn, caller, { target: null, reason: 'fallback' });
  const hunt = groupHunt(turn, group, transfer?.from ?? null);
  note(turn, { type: 'route', target: hunt.target, reason: 'returned' });
  enterRinging(turn, caller, hunt, { kind: 'route', route: { target: null, reason: 'fallback' } });
}

/** Rings the agent back; failing that, the call's group. */
export function recall(turn: Turn, phase: FailedTransfer) {
  const { caller, transfer } = phase;
  if (!transfer?.from) return returnToGroup(turn, phase);
  const hunt = memberHunt(transfer.from, timings.transferRing);
  note(turn, { type: 'route', target: hunt.target, reason: 'returned' });
  enterRinging(turn, caller, hunt, { kind: 'own_group' }, { ...transfer, returned: true });
}

export const ringing: PhaseRules<'ringing'> = {
  seats: ({ caller, hunt }) => [
    { party: caller, hears: hunt.idleUntil !== null && hunt.queueUntil !== null ? 'music' : 'ringback' },
  ],
  status({ hunt, transfer }) {
    if (transfer) return 'transferred';
    return hunt.idleUntil === null ? 'ringing' : 'queued';
  },
  accepted(turn, { caller, transfer }, taker) {
    if (transfer && !transfer.returned) {
      if (taker.member.id === transfer.from?.id) noteTransfer(turn, transfer, 'cancelled', taker.member);
      else noteHandover(turn, transfer, taker.member, transfer.by);
    }
    enterTalking(turn, caller, taker);
  },
  unanswered(turn, phase) {
    const { caller, hunt, transfer, otherwise } = phase;
    if (hunt.lastOutcome === null) note(turn, { type: 'unavailable', target: hunt.target });
    if (transfer && !transfer.returned) noteTransfer(turn, transfer, 'failed', null);
    switch (otherwise.kind) {
      case 'route':
        return route(turn, caller, otherwise.route);
      case 'overflow': {
        const group = turn.facts.setup.groups.get(hunt.target.id);
        return route(turn, caller, { target: group ? overflowOf(group) : otherwise.target, reason: 'overflow' });
      }
      case 'unreachable':
        return enterUnreachable(turn, caller, hunt.target);
      case 'recall':
        return recall(turn, phase);
      case 'own_group':
        return returnToGroup(turn, phase);
      case 'give_up':
        return failDialling(turn, hunt.lastOutcome ?? 'busy', hunt.target.name);
    }
  },
};
