import type { Named } from '@shared/contracts/fields';
import type { Transfer } from './call';
import { note, type Turn } from './turn';

/** `by` is null when no member did it. */
export function noteTransfer(
  turn: Turn,
  transfer: Transfer,
  stage: 'started' | 'completed' | 'cancelled' | 'failed',
  by: Named | null,
) {
  const { mode, from, to } = transfer;
  note(turn, { type: 'transfer', mode, stage, from, to, by, note: stage === 'started' ? transfer.note : null });
}

/** Names the member who took the call, also when it was sent to a group. */
export function noteHandover(turn: Turn, transfer: Transfer, taker: Named, by: Named) {
  noteTransfer(turn, { ...transfer, to: { type: 'member', ...taker } }, 'completed', by);
}
