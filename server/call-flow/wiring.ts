import type { Call } from './call';
import { bridgeOf, runningRecording, runningVoicemail } from './holdings';
import type { LineCommand } from './lines';
import type { Hearing, Seat } from './phases/phase-rules';
import { allSeats } from './seats';
import { timings } from './timings';

// No phase commands the phone system. Each says who should hear what, and the commands are the difference between
// two states. So no path through the rules can forget a line, or leave someone hearing the wrong person.

/** What stops comes before what starts, so that nobody overhears anything in between. */
const order: LineCommand['type'][] = [
  'stop_recording',
  'set_recording_paused',
  'hang_up',
  'stop_playback',
  'leave_bridge',
  'stop_background',
  'destroy_bridge',
  'set_muted',
  'signal_ringing',
  'answer',
  'join_bridge',
  'start_background',
  'play',
  'record_conversation',
  'record_voicemail',
  'dial',
];

function rankOf(command: LineCommand) {
  const resumes = command.type === 'set_recording_paused' && !command.paused;
  return order.indexOf(resumes ? 'record_conversation' : command.type);
}

/** Also makes one command of the lines that join the bridge. */
function inOrder(commands: LineCommand[]): LineCommand[] {
  const joins = commands.filter((command) => command.type === 'join_bridge');
  const rest: LineCommand[] = commands.filter((command) => command.type !== 'join_bridge');
  if (joins[0]) rest.push({ ...joins[0], lineIds: joins.flatMap(({ lineIds }) => lineIds) });
  return rest.sort((first, second) => rankOf(first) - rankOf(second));
}

function* startHearing(call: Call, lineId: string, hears: Hearing): Generator<LineCommand> {
  const bridgeId = bridgeOf(call);
  if (typeof hears !== 'string') yield { type: 'play', lineId, playbackId: hears.id, sounds: hears.sounds };
  else if (lineId === call.unansweredLineId) yield { type: 'signal_ringing', lineId };
  else if (hears === 'music' || hears === 'ringback') yield { type: 'start_background', lineId, background: hears };
  else if (hears === 'conversation' && bridgeId)
    yield { type: 'join_bridge', bridgeId, lineIds: [lineId], recorded: call.mayRecord };
}

function* stopHearing(call: Call, lineId: string, hears: Hearing): Generator<LineCommand> {
  const bridgeId = bridgeOf(call);
  if (lineId === call.unansweredLineId) return;
  if (typeof hears !== 'string') yield { type: 'stop_playback', playbackId: hears.id };
  else if (hears === 'music' || hears === 'ringback') yield { type: 'stop_background', lineId, background: hears };
  else if (hears === 'conversation' && bridgeId) yield { type: 'leave_bridge', bridgeId, lineId };
}

const identityOf = (hears: Hearing) => (typeof hears === 'string' ? hears : hears.id);

function* seatChanges(before: Call, after: Call, was: Seat | undefined, seat: Seat): Generator<LineCommand> {
  const { lineId, muted } = seat.party;
  const justAnswered = lineId === before.unansweredLineId && after.unansweredLineId === null;
  if (!was && seat.dial) yield { type: 'dial', lineId, ...seat.dial };
  if (justAnswered) yield { type: 'answer', lineId };
  if (muted !== (was?.party.muted ?? false)) yield { type: 'set_muted', lineId, muted };

  if (was && identityOf(was.hears) === identityOf(seat.hears) && !justAnswered) return;
  if (was) yield* stopHearing(before, lineId, was.hears);
  yield* startHearing(after, lineId, seat.hears);
}

function* recordingChanges(before: Call, after: Call): Generator<LineCommand> {
  const [was, is] = [runningRecording(before), runningRecording(after)];
  if (was && !is) yield { type: 'stop_recording', recordingId: was.recordingId };
  if (is && !was) yield { type: 'record_conversation', lineId: is.lineId, recordingId: is.recordingId };
  if (is && was && is.paused !== was.paused)
    yield { type: 'set_recording_paused', recordingId: is.recordingId, paused: is.paused };

  const [wasLeaving, isLeaving] = [runningVoicemail(before), runningVoicemail(after)];
  if (wasLeaving && !isLeaving) yield { type: 'stop_recording', recordingId: wasLeaving.recordingId };
  if (isLeaving && !wasLeaving) yield { type: 'record_voicemail', ...isLeaving, maxSec: timings.voicemail / 1000 };
}

export function commandsBetween(before: Call, after: Call, answeredElsewhere: ReadonlySet<string>): LineCommand[] {
  const [oldSeats, newSeats] = [allSeats(before), allSeats(after)];
  const commands = [...recordingChanges(before, after)];
  for (const [lineId, seat] of newSeats) commands.push(...seatChanges(before, after, oldSeats.get(lineId), seat));
  for (const lineId of oldSeats.keys()) {
    const reason = answeredElsewhere.has(lineId) ? 'answered_elsewhere' : 'normal';
    if (!newSeats.has(lineId)) commands.push({ type: 'hang_up', lineId, reason });
  }
  const bridgeId = bridgeOf(before);
  if (bridgeId && !bridgeOf(after)) commands.push({ type: 'destroy_bridge', bridgeId });
  return inOrder(commands);
}

function* restoreSeat(call: Call, { party, hears }: Seat): Generator<LineCommand> {
  const { lineId, member, muted } = party;
  if (member) yield { type: 'set_muted', lineId, muted };
  else if (call.direction === 'inbound' && call.unansweredLineId === null) yield { type: 'answer', lineId };
  for (const other of ['conversation', 'music', 'ringback'] as const) {
    if (other !== hears) yield* stopHearing(call, lineId, other);
  }
  if (typeof hears === 'string') yield* startHearing(call, lineId, hears);
}

/**
 * Brings the phone system to the call's state, whichever commands were lost. It leaves out dialling, playing and
 * recording, which must not happen twice: their loss comes back as an event or runs into a deadline.
 */
export function restoringCommands(call: Call): LineCommand[] {
  const commands = [...allSeats(call).values()].flatMap((seat) => (seat.dial ? [] : [...restoreSeat(call, seat)]));
  const recording = runningRecording(call);
  if (recording)
    commands.push({ type: 'set_recording_paused', recordingId: recording.recordingId, paused: recording.paused });
  return inOrder(commands);
}
