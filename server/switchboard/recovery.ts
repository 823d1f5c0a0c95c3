import type { Call } from '../call-flow/call';
import { nextDeadline, resourcesOf } from '../call-flow/holdings';
import type { LineCommand, LineEvent } from '../call-flow/lines';
import { step } from '../call-flow/step';
import { restoringCommands } from '../call-flow/wiring';
import type { Step } from '../call-flow/events';
import type { Facts } from '../call-flow/facts';
import type { CallRunner, RunnerContext } from './call-runner';
import type { TelephonySnapshot } from './telephony';

type Statuses = ReadonlyMap<string, TelephonySnapshot['lines'][number]['status']>;

/** Closes a call as failed and touches no line: they are gone, or carry a conversation that may as well go on. */
export const closingStep = (call: Call, facts: Facts): Step => ({
  ...step(call, { type: 'phone_system_lost' }, facts),
  effects: [],
});

export async function closeAsLost(runner: CallRunner, at: number) {
  if (runner.call) await runner.advance(runner.call.orgId, (facts, call) => call && closingStep(call, facts), at);
}

export const wasLostInRestart = (call: Call, restartedAt: number, statuses: Statuses) =>
  call.startedAt <= restartedAt && !resourcesOf(call).lines.some(({ lineId }) => statuses.has(lineId));

/** Of the effects that were cut off, those that still serve the call. */
function worthSending(call: Call, unsent: LineCommand[], statuses: Statuses, now: number) {
  const { lines, playbacks } = resourcesOf(call);
  const stillWaiting =
    (nextDeadline(call) ?? 0) > now && lines.every(({ lineId, dial }) => dial ?? statuses.has(lineId));
  return unsent.filter((effect) => {
    if (effect.type === 'play') return playbacks.some(({ playbackId }) => playbackId === effect.playbackId);
    if (effect.type !== 'dial') return effect.type !== 'send_digits';
    return stillWaiting && !statuses.has(effect.lineId) && lines.some(({ lineId }) => lineId === effect.lineId);
  });
}

async function missedEvents({ telephony }: RunnerContext, call: Call, statuses: Statuses, justDialled: string[]) {
  const { lines, playbacks, recordingIds } = resourcesOf(call);
  const events: LineEvent[] = [];
  for (const { lineId, dial } of lines.filter((line) => !justDialled.includes(line.lineId))) {
    const status = statuses.get(lineId);
    if (!status) events.push({ type: 'line_ended', lineId, cause: dial ? 'no_answer' : 'normal' });
    else if (dial && status !== 'dialling')
      events.push({ type: status === 'up' ? 'line_answered' : 'line_ringing', lineId });
  }
  // A question that gets no answer leaves the sound or the recording to its deadline.
  for (const playback of playbacks) {
    const isPlaying = await telephony.isPlaying(playback.playbackId).catch(() => true);
    if (!isPlaying) events.push({ type: 'playback_ended', ...playback, failed: false });
  }
  for (const recordingId of recordingIds) {
    const isRecording = await telephony.isRecording(recordingId).catch(() => true);
    if (!isRecording) events.push({ type: 'recording_ended', recordingId, failed: false });
  }
  return events;
}

/** Finishes what the call's last step began, and gives it the events that it missed as ordinary ones. */
export async function catchUp(context: RunnerContext, runner: CallRunner, statuses: Statuses) {
  const { call } = runner;
  if (!call) return;
  const unsent = worthSending(call, runner.unsent.splice(0), statuses, context.clock.now());
  await runner.carryOut(unsent);
  const justDialled = unsent.flatMap((effect) => (effect.type === 'dial' ? effect.lineId : []));
  const missed = await missedEvents(context, call, statuses, justDialled);
  const noticedAt = context.clock.now();
  for (const event of missed) await runner.apply(event, noticedAt);
  if (runner.call) await runner.carryOut(restoringCommands(runner.call));
  await runner.apply({ type: 'keys_lost' });
  await runner.apply({ type: 'deadline' });
}
