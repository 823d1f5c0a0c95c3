import { asideDeadline } from './asides';
import type { Call } from './call';
import { huntOf, ringsOf } from './ring';
import { allSeats, connectedMembers, phaseSeats } from './seats';
import { timings } from './timings';

// What a call holds and waits for, read from its state.

export const hasEnded = (call: Call) => call.phase.name === 'ended';

export const phasePlayback = ({ phase }: Call) => ('playback' in phase ? phase.playback : null);
export const phaseDeadline = ({ phase }: Call) => ('until' in phase ? phase.until : null);

/** Null only when the call has ended. */
export function nextDeadline(call: Call): number | null {
  if (hasEnded(call)) return null;
  const deadlines = [
    call.startedAt + timings.longestCall,
    phaseDeadline(call),
    phasePlayback(call)?.until,
    huntOf(call)?.idleUntil,
    call.repair?.dueAt,
    ...ringsOf(call).map(({ until }) => until),
    ...call.asides.map(asideDeadline),
  ];
  return Math.min(...deadlines.map((deadline) => deadline ?? Infinity));
}

/** The members whose phones the call is using. Those not `inCall` are only being rung. */
export function reservationsOf(call: Call): { memberId: string; inCall: boolean }[] {
  const inCall = new Map<string, boolean>();
  for (const { member } of [...ringsOf(call), ...call.asides]) inCall.set(member.id, false);
  for (const { member } of connectedMembers(call)) inCall.set(member.id, true);
  return [...inCall].map(([memberId, connected]) => ({ memberId, inCall: connected }));
}

/** Whom the call would ring the moment that they are free. */
export const awaitedMembers = (call: Call) => huntOf(call)?.awaited ?? [];

/** A call has one bridge, from its answer to its end. */
export const bridgeOf = (call: Call) => (call.answeredAt === null || hasEnded(call) ? null : `${call.id}-bridge`);

/** It takes in only what the outside party says and hears in conversation. */
export function runningRecording(call: Call) {
  const { recording } = call;
  if (!recording || recording.stopped) return null;
  const seat = phaseSeats(call).find(({ party }) => party.lineId === recording.lineId);
  if (!seat) return null;
  return {
    recordingId: recording.id,
    lineId: recording.lineId,
    paused: recording.pausedByMember || seat.hears !== 'conversation',
  };
}

export function runningVoicemail({ phase, voicemailId }: Call) {
  return phase.name === 'voicemail' && voicemailId ? { recordingId: voicemailId, lineId: phase.caller.lineId } : null;
}

/** What the call believes to exist on the phone system. */
export function resourcesOf(call: Call) {
  const seats = [...allSeats(call)];
  const rings = new Map(ringsOf(call).map((ring) => [ring.lineId, ring]));
  const bridgeId = bridgeOf(call);
  return {
    lines: seats.map(([lineId, { dial }]) => {
      const ring = rings.get(lineId);
      return { lineId, dial: dial ?? ring?.dial ?? null, hasRung: ring !== undefined && ring.rangAt !== null };
    }),
    bridgeIds: bridgeId ? [bridgeId] : [],
    playbacks: seats.flatMap(([lineId, { hears }]) =>
      typeof hears === 'string' ? [] : { playbackId: hears.id, lineId },
    ),
    recordingIds: [runningRecording(call), runningVoicemail(call)].flatMap((running) => running?.recordingId ?? []),
  };
}

/** Every recording that the call has started. */
export function recordingsOf({ recording, voicemailId }: Call) {
  const recordings: { recordingId: string; kind: 'conversation' | 'voicemail' }[] = [];
  if (recording) recordings.push({ recordingId: recording.id, kind: 'conversation' });
  if (voicemailId) recordings.push({ recordingId: voicemailId, kind: 'voicemail' });
  return recordings;
}
