import { expireAsides } from './asides';
import { phaseDeadline, phasePlayback } from './holdings';
import { finishPlayback } from './line-events';
import { rulesOf } from './phases';
import { endCall } from './phases/ended';
import { repairIfDue } from './repair';
import { expireRings, huntOf } from './ring';
import { connectedMembers } from './seats';
import { timings } from './timings';
import { tell, type Turn } from './turn';

export function onDeadline(turn: Turn) {
  const { call, now } = turn;
  if (now >= call.startedAt + timings.longestCall) {
    tell(
      turn,
      connectedMembers(call).map(({ member }) => member),
      'time_limit',
    );
    return endCall(turn, 'time_limit');
  }
  repairIfDue(turn);
  expireAsides(turn);

  const hunt = huntOf(call);
  const playback = phasePlayback(call);
  if (hunt) expireRings(turn, hunt);
  else if (playback && playback.until <= now) finishPlayback(turn, playback);
  else if ((phaseDeadline(call) ?? Infinity) <= now) rulesOf(call.phase).timedOut?.(turn, call.phase);
}
