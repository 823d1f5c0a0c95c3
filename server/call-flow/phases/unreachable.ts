import type { NamedTarget } from '@shared/contracts/targets';
import type { Party } from '../call';
import type { MemberFacts } from '../facts';
import type { Sound } from '../lines';
import { playPrompt } from '../playback';
import { spokenReturnTime } from '../return-time';
import { route } from '../route';
import type { Turn } from '../turn';
import type { PhaseRules } from './phase-rules';

function returnTime({ facts, now }: Turn, member: MemberFacts | undefined): Sound[] {
  if (!member?.returnsAt || member.returnsAt <= now || member.state === 'available') return [];
  const { timezone, language } = facts.setup.organisation;
  return [{ kind: 'speech', text: spokenReturnTime(member.returnsAt, now, timezone, language), language }];
}

/** Tells the caller that a member cannot be reached, and goes on to that member's fallback. */
export function enterUnreachable(turn: Turn, caller: Party, at: NamedTarget) {
  const member = turn.facts.member(at.id);
  const playback = playPrompt(turn, 'unreachable', ...returnTime(turn, member));
  turn.call.phase = { name: 'unreachable', caller, at, playback, fallback: member?.fallback ?? null };
}

export const unreachable: PhaseRules<'unreachable'> = {
  seats: ({ caller, playback }) => [{ party: caller, hears: playback }],
  status: () => 'ringing',
  played: (turn, { caller, fallback }) => route(turn, caller, { target: fallback, reason: 'fallback' }),
};
