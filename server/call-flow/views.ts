import type { CallRecord } from '@shared/contracts/call-records';
import type { LiveCall } from '@shared/contracts/live-calls';
import type { Call, Phase, Transfer } from './call';
import { hasEnded } from './holdings';
import { rulesOf } from './phases';
import { isClaimed, ringsOf } from './ring';
import { connectedMembers } from './seats';
import { talkMsOf } from './talk-time';
import { asWaiting, transferOf, whereabouts } from './whereabouts';

const instant = (time: number) => new Date(time).toISOString();
const instantOrNull = (time: number | null) => (time === null ? null : instant(time));
const wholeSeconds = (ms: number) => Math.max(0, Math.round(ms / 1000));

/** The call's row in the log, but for what is added to it elsewhere. */
export function recordOf(call: Call, now: number): Omit<CallRecord, 'hasRecording' | 'hasVoicemail' | 'note'> {
  const { id, orgId, providerCallId, direction, fromE164, toE164, numberId, callerName, fromMemberId, phase } = call;
  const endedAt = phase.name === 'ended' ? phase.endedAt : null;
  const handler = whereabouts(phase) ? null : call.handler;
  return {
    ...{ id, orgId, providerCallId, direction, fromE164, toE164, numberId, callerName, fromMemberId },
    calledName: call.calledName,
    status: rulesOf(phase).status(phase, call),
    missReason: hasEnded(call) && call.answeredAt === null ? (call.missReason ?? 'nobody_answered') : null,
    handlerMemberId: handler?.id ?? null,
    handlerName: handler?.name ?? null,
    memberIds: call.memberIds,
    groupId: call.group?.id ?? null,
    groupName: call.group?.name ?? null,
    startedAt: instant(call.startedAt),
    answeredAt: instantOrNull(call.answeredAt),
    endedAt: instantOrNull(endedAt),
    waitSec: wholeSeconds((call.answeredAt ?? call.reachedMessageAt ?? endedAt ?? now) - call.startedAt),
    talkSec: wholeSeconds(talkMsOf(call, now)),
  };
}

function stageOf(phase: Phase, transfer: Transfer) {
  if (phase.name === 'caller_left') return 'caller_left';
  if (phase.name === 'consulting') return phase.swapped ? 'swapped' : 'consulting';
  return transfer.returned ? 'returned' : 'ringing';
}

function transferView(phase: Phase): LiveCall['transfer'] {
  const transfer = transferOf(phase);
  if (!transfer) return null;
  const { mode, from, by, to, note } = transfer;
  const consultingWith = 'target' in phase ? phase.target.member : null;
  return { mode, stage: stageOf(phase, transfer), from: from ?? by, to, consultingWith, note };
}

function recordingView({ mayRecord, recording }: Call): LiveCall['recording'] {
  if (!mayRecord || recording?.stopped) return 'not_allowed';
  return recording && !recording.pausedByMember ? 'on' : 'paused';
}

export function liveCallOf(call: Call, now: number): LiveCall {
  const { phase, notice } = call;
  const connected = connectedMembers(call);
  return {
    ...recordOf(call, now),
    hasRecording: false,
    hasVoicemail: false,
    note: null,
    revision: call.revision,
    at: whereabouts(phase),
    menuChoice: call.menuChoice,
    rings: ringsOf(call).map((ring) => ({
      member: ring.member,
      since: instant(ring.since),
      claimed: isClaimed(ring) && !ring.pickedUp,
      pickedUp: ring.pickedUp,
    })),
    waitingSince: asWaiting(phase) && instant(call.waitingSince),
    connectedMemberIds: connected.map(({ member }) => member.id),
    mutedMemberIds: connected.flatMap(({ member, muted }) => (muted ? member.id : [])),
    heldSince: phase.name === 'talking' ? instantOrNull(phase.heldSince) : null,
    recording: recordingView(call),
    transfer: transferView(phase),
    lastHandled: call.lastHandled,
    notice: notice && { ...notice, at: instant(notice.at) },
  };
}

/** Each member's own talk time in an answered call. One who was only consulted has none. */
export function partsOf({ answeredAt, memberIds, talk }: Call) {
  if (answeredAt === null) return [];
  return memberIds.map((memberId) => ({ memberId, talkSec: wholeSeconds(talk.msByMember[memberId] ?? 0) }));
}
