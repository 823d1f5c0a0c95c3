import type { Named } from '@shared/contracts/fields';
import type { Hunt, MemberParty, Party, Transfer } from '../call';
import type { Actor, CallCommand, Refused } from '../events';
import { candidatesOf, groupHunt, memberHunt } from '../hunt';
import { transferBlind } from '../phases/ringing';
import { groupUnavailable, refusals } from '../refusals';
import { isClaimed, ringsOf } from '../ring';
import { partyOf } from '../seats';
import { refuseUnavailable } from '../standing';
import { timings } from '../timings';
import { noteTransfer } from '../transfer-entry';
import { named, type Turn } from '../turn';
import { asWaiting, transferOf } from '../whereabouts';
import { takeCharge } from './controls';
import type { Verdict } from './verdict';

type TransferCommand = Extract<CallCommand, { type: 'transfer' }>;

/** Who is sent on, and from whom. A waiting call has no agent. */
function partiesFor(turn: Turn, actor: Actor): { caller: Party; agent?: MemberParty; refusal?: undefined } | Refused {
  const { call } = turn;
  if (partyOf(call, actor.id)) {
    const charge = takeCharge(turn, actor);
    return charge.refusal ? charge : charge.phase;
  }
  if (transferOf(call.phase)) return { refusal: refusals.transferUnderWay };
  if (call.phase.name === 'talking') return actor.isAdmin ? call.phase : { refusal: refusals.notYours };
  const waiting = asWaiting(call.phase);
  if (!waiting) return { refusal: refusals.notWaiting };
  return ringsOf(call).some(isClaimed) ? { refusal: refusals.taken } : waiting;
}

function huntFor(
  turn: Turn,
  { targetType, targetId, mode }: TransferCommand,
  from: Named | null,
): { hunt: Hunt; refusal?: undefined } | Refused {
  if (targetType === 'member') {
    const member = turn.facts.member(targetId);
    if (!member) return { refusal: refusals.unknownTarget };
    const refusal = member.id === from?.id ? refusals.transferToAgent : refuseUnavailable(turn, member);
    return refusal ? { refusal } : { hunt: memberHunt(member, timings.transferRing) };
  }
  const group = turn.facts.setup.groups.get(targetId);
  if (!group) return { refusal: refusals.unknownTarget };
  const hunt = groupHunt(turn, group, from);
  if (mode === 'blind') return { hunt };
  // An agent with a caller on hold does not stand in the group's queue.
  const nobody = candidatesOf(turn, hunt).every((member) => refuseUnavailable(turn, member));
  return nobody ? { refusal: groupUnavailable(group.name) } : { hunt: { ...hunt, queueUntil: null } };
}

/** A handset that is hung up and dialled again at once may answer busy, so one that rings already rings on. */
function keepRings({ call, now }: Turn, hunt: Hunt) {
  const wanted = ringsOf(call).filter(({ member }) => hunt.memberIds.includes(member.id));
  for (const ring of hunt.allAtOnce ? wanted : wanted.slice(0, 1)) {
    hunt.rings.push(ring.pickedUp ? ring : { ...ring, until: now + hunt.ringMs });
    hunt.passedOver.push(ring.member.id);
  }
}

export function startTransfer(turn: Turn, actor: Actor, command: TransferCommand): Verdict {
  const parties = partiesFor(turn, actor);
  if (parties.refusal) return parties.refusal;
  const { caller, agent } = parties;
  const { mode, note } = command;
  const from = agent?.member ?? null;
  if (mode === 'announced' && from?.id !== actor.id) return refusals.onlyBlind;
  const found = huntFor(turn, command, from);
  if (found.refusal) return found.refusal;

  const { hunt } = found;
  const transfer: Transfer = { mode, from, by: named(actor), to: hunt.target, note, returned: false };
  noteTransfer(turn, transfer, 'started', transfer.by);
  keepRings(turn, hunt);
  if (agent && mode === 'announced') {
    turn.call.phase = { name: 'offering', caller, agent: { ...agent, muted: false }, hunt, transfer };
  } else {
    transferBlind(turn, caller, hunt, transfer);
  }
}
