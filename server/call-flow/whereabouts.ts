import type { NamedTarget } from '@shared/contracts/targets';
import type { Phase, PhaseNamed } from './call';
import { named } from './turn';

/** The menu, member, group or message that the caller is at. */
export function whereabouts(phase: Phase): NamedTarget | null {
  if (phase.name === 'menu') return { type: 'menu', ...named(phase.menu) };
  if (phase.name === 'ringing') return phase.hunt.target;
  if (phase.name === 'calling_agent') return phase.colleague && { type: 'member', ...phase.colleague };
  return 'at' in phase ? phase.at : null;
}

export type WaitingPhase = PhaseNamed<'menu' | 'ringing' | 'unreachable'>;

/** The phase, if any member may pick up or forward the caller in it. A call to one colleague is for them alone. */
export function asWaiting(phase: Phase): WaitingPhase | null {
  if (phase.name === 'ringing') return phase.otherwise.kind === 'give_up' ? null : phase;
  return phase.name === 'menu' || phase.name === 'unreachable' ? phase : null;
}

export const transferOf = (phase: Phase) => ('transfer' in phase ? phase.transfer : null);
