import type { CompanyNumber } from '@shared/contracts/numbers';
import { isOpenAt } from '@shared/schedule/opening-hours';
import { callFormat, type Call, type Route } from './call';
import type { Refused, Step } from './events';
import type { Facts } from './facts';
import { memberHunt } from './hunt';
import { enterAnnouncement } from './phases/announcement';
import { refusals } from './refusals';
import { ringOnRequest } from './ring';
import { route } from './route';
import { beginTurn, settle } from './settle';
import { ownPhoneOf, refuseUnavailable } from './standing';
import { timings } from './timings';
import { named } from './turn';

type Particulars = Pick<Call, 'id' | 'direction' | 'fromE164' | 'toE164' | 'callerName' | 'handsetCallerId'> &
  Partial<Call>;

/** The call before its first step, when it holds nothing, just as after its last. */
const blankCall = ({ now, setup }: Facts, particulars: Particulars): Call => ({
  format: callFormat,
  orgId: setup.organisation.id,
  providerCallId: particulars.id,
  numberId: null,
  calledName: null,
  fromMemberId: null,
  lastHandled: null,
  revision: 0,
  idCount: 0,
  phase: { name: 'ended', endedAt: now, failed: false },
  asides: [],
  unansweredLineId: null,
  repair: null,
  recentCommandKeys: [],
  lastHangUp: null,
  hops: 0,
  tried: [],
  menuTrail: [],
  menuChoice: null,
  group: null,
  mayRecord: false,
  recording: null,
  voicemailId: null,
  startedAt: now,
  waitingSince: now,
  answeredAt: null,
  reachedMessageAt: null,
  missReason: null,
  handler: null,
  memberIds: [],
  talk: { since: now, memberIds: [], totalMs: 0, msByMember: {} },
  notice: null,
  ...particulars,
});

export type DialledNumber = Omit<
  CompanyNumber,
  'orgId' | 'kind' | 'label' | 'announcementMessageId' | 'externalDisplayAllowed' | 'version'
>;

interface IncomingCall extends Pick<Call, 'id' | 'fromE164' | 'callerName' | 'lastHandled'> {
  lineId: string;
  number: DialledNumber;
  /** Opening hours are judged at this moment. */
  rangAt: number;
}

function firstRoute({ setup }: Facts, number: DialledNumber, rangAt: number): Route {
  const schedule = setup.schedules.get(number.scheduleId ?? '');
  return !schedule || isOpenAt(schedule, rangAt, setup.organisation.timezone)
    ? { target: { type: number.entryTargetType, id: number.entryTargetId }, reason: 'entry' }
    : { target: { type: number.closedTargetType, id: number.closedTargetId }, reason: 'closed' };
}

export function receiveCall(
  { id, fromE164, callerName, lastHandled, lineId, number, rangAt }: IncomingCall,
  facts: Facts,
): Step {
  const first = firstRoute(facts, number, rangAt);
  const showsCaller = facts.setup.organisation.handsetShows === 'caller_number' && fromE164.startsWith('+');
  const blank = blankCall(facts, {
    id,
    fromE164,
    callerName,
    lastHandled,
    direction: 'inbound',
    providerCallId: lineId,
    toE164: number.e164,
    numberId: number.id,
    handsetCallerId: showsCaller ? fromE164 : number.e164,
    unansweredLineId: lineId,
    // A message leads to no person, so there is nothing to announce.
    mayRecord: number.recordCalls && first.target?.type !== 'message',
    missReason: first.reason === 'closed' ? 'closed' : null,
  });
  const turn = beginTurn(blank, facts);
  const caller = { lineId, member: null, muted: false };
  if (blank.mayRecord) enterAnnouncement(turn, caller, first);
  else route(turn, caller, first);
  return settle(blank, turn);
}

interface PlacedCall {
  id: string;
  memberId: string;
  /** The display number. Only a call to a colleague can do without. */
  number: CompanyNumber | null;
  to: { e164: string; name: string | null } | { memberId: string };
}

export function placeCall({ id, memberId, number, to }: PlacedCall, facts: Facts): Step | Refused {
  const colleague = 'memberId' in to ? facts.member(to.memberId) : null;
  if (colleague === undefined) return { refusal: refusals.unknownTarget };
  if (colleague?.id === memberId) return { refusal: refusals.callToSelf };
  if (!colleague && !number) return { refusal: refusals.noDisplayNumber };

  const agent = facts.member(memberId);
  const toE164 = 'e164' in to ? to.e164 : (colleague?.mobileNumber ?? '');
  const fromE164 = (colleague ? agent?.mobileNumber : number?.e164) ?? '';
  const blank = blankCall(facts, {
    id,
    direction: colleague ? 'internal' : 'outbound',
    fromE164,
    toE164,
    numberId: number?.id ?? null,
    callerName: 'name' in to ? to.name : (agent?.name ?? null),
    calledName: colleague?.name ?? null,
    fromMemberId: memberId,
    handsetCallerId: number?.e164 ?? fromE164,
    mayRecord: !colleague && Boolean(number?.recordCalls),
    handler: agent && !colleague ? named(agent) : null,
    memberIds: [memberId],
  });
  const turn = beginTurn(blank, facts);
  const own = ownPhoneOf(turn, memberId);
  if (own.refusal) return own;
  const refusal = colleague && refuseUnavailable(turn, colleague);
  if (refusal) return { refusal };

  const hunt = memberHunt(own.member, timings.memberRing);
  turn.call.phase = { name: 'calling_agent', hunt, colleague: colleague && named(colleague) };
  ringOnRequest(turn, hunt, own.member);
  return settle(blank, turn);
}
