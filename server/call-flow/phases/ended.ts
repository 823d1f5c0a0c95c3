import type { Named } from '@shared/contracts/fields';
import type { Party } from '../call';
import { named, note, type Turn } from '../turn';
import type { PhaseRules } from './phase-rules';

type Ender = Named | 'outside' | 'switchboard' | 'time_limit' | 'fault';

export const enderOf = (party: Party): Ender => party.member ?? 'outside';

export function noteHangUp(turn: Turn, ender: Ender) {
  const { phase } = turn.call;
  const menu = phase.name === 'menu' && ender === 'outside' ? named(phase.menu) : null;
  if (typeof ender === 'string') note(turn, { type: 'hangup', party: ender, by: null, menu });
  else note(turn, { type: 'hangup', party: 'member', by: named(ender), menu });
}

export function endCall(turn: Turn, ender: Ender) {
  const { call } = turn;
  noteHangUp(turn, ender);
  if (call.direction !== 'inbound' && typeof ender !== 'string') call.missReason = 'cancelled';
  if (ender === 'fault') call.missReason = 'lines_down';
  const failed = call.missReason === 'lines_down' || call.missReason === 'invalid_number';
  call.phase = { name: 'ended', endedAt: turn.now, failed };
  call.asides = [];
  turn.signals.push(...(call.repair?.cleanUps ?? []));
  call.repair = null;
}

export const ended: PhaseRules<'ended'> = {
  seats: () => [],
  status({ failed }, call) {
    if (failed) return 'failed';
    if (call.answeredAt !== null) return 'completed';
    return call.reachedMessageAt === null ? 'missed' : 'voicemail';
  },
};
