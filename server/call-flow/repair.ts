import { onLineEvent } from './line-events';
import type { LineCommand } from './lines';
import { endCall } from './phases/ended';
import { timings } from './timings';
import type { Turn } from './turn';
import { restoringCommands } from './wiring';

const maxAttempts = 7;
const pauseBefore = (attempt: number) => timings.firstRepair * 2 ** (attempt - 1);

/** Without these the parties are cut off from each other, or hear what they should not. */
const vital: LineCommand['type'][] = ['answer', 'join_bridge', 'leave_bridge', 'set_muted'];
/** The state has forgotten what these were aimed at, so they are kept to be sent again. */
const cleanUps: LineCommand['type'][] = ['hang_up', 'stop_playback', 'stop_recording'];

function planRepair(turn: Turn, effect: LineCommand) {
  const { call, now } = turn;
  const isOver =
    !call.repair || (call.repair.dueAt === null && now - call.repair.failedAt > pauseBefore(maxAttempts + 1));
  const repair = call.repair && !isOver ? call.repair : { dueAt: null, failedAt: now, attempts: 0, cleanUps: [] };
  call.repair = repair;
  if (cleanUps.includes(effect.type)) repair.cleanUps.push(effect);
  if (repair.dueAt !== null) return;
  if (repair.attempts < maxAttempts) {
    repair.attempts += 1;
    repair.failedAt = now;
    repair.dueAt = now + pauseBefore(repair.attempts);
  } else if (vital.includes(effect.type)) {
    endCall(turn, 'fault');
  }
}

export function onEffectFailed(turn: Turn, effect: LineCommand) {
  switch (effect.type) {
    case 'dial':
      // The command may have been carried out although its answer was lost.
      turn.signals.push({ type: 'hang_up', lineId: effect.lineId, reason: 'normal' });
      return onLineEvent(turn, { type: 'line_ended', lineId: effect.lineId, cause: 'network' });
    case 'play':
      return onLineEvent(turn, {
        type: 'playback_ended',
        lineId: effect.lineId,
        playbackId: effect.playbackId,
        failed: true,
      });
    case 'record_conversation':
    case 'record_voicemail':
      return onLineEvent(turn, { type: 'recording_ended', recordingId: effect.recordingId, failed: true });
    case 'send_digits':
      return;
    default:
      return planRepair(turn, effect);
  }
}

export function repairIfDue({ call, now, signals }: Turn) {
  const { repair } = call;
  if (!repair || repair.dueAt === null || repair.dueAt > now) return;
  signals.push(...repair.cleanUps, ...restoringCommands(call));
  call.repair = { ...repair, dueAt: null, cleanUps: [] };
}
