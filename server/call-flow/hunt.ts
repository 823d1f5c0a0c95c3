import type { Named } from '@shared/contracts/fields';
import type { NamedTarget } from '@shared/contracts/targets';
import type { RoutedGroup } from '@shared/routing/routing-setup';
import type { Hunt } from './call';
import { isClaimed, startRing } from './ring';
import { hasMobile, standingOf } from './standing';
import { timings } from './timings';
import { named, note, type Turn } from './turn';

const huntFor = (target: NamedTarget, memberIds: string[], ringMs: number): Hunt => ({
  target,
  allAtOnce: false,
  ringMs,
  memberIds,
  passedOver: [],
  rings: [],
  awaited: [],
  patientUntil: null,
  queueUntil: null,
  idleUntil: null,
  lastOutcome: null,
});

export const memberHunt = (member: Named, ringMs: number) =>
  huntFor({ type: 'member', ...named(member) }, [member.id], ringMs);

function ringingOrder({ strategy, memberIds, lastAnsweredMemberId }: RoutedGroup) {
  const first = strategy === 'round_robin' ? memberIds.findIndex((id) => id === lastAnsweredMemberId) + 1 : 0;
  return [...memberIds.slice(first), ...memberIds.slice(0, first)];
}

export function groupHunt({ now }: Turn, group: RoutedGroup, without: Named | null): Hunt {
  const ringMs = group.ringTimeoutSec * 1000;
  const allAtOnce = group.strategy === 'simultaneous';
  return {
    ...huntFor({ type: 'group', ...named(group) }, ringingOrder(group), ringMs),
    allAtOnce,
    passedOver: without ? [without.id] : [],
    patientUntil: allAtOnce ? now + ringMs : null,
    queueUntil: group.waitSec > 0 ? now + group.waitSec * 1000 : null,
  };
}

/** Those whose turn is still to come. The group is read anew, since members join and leave while a caller waits. */
export function candidatesOf({ facts }: Turn, hunt: Hunt) {
  const group = facts.setup.groups.get(hunt.target.id);
  if (group) hunt.memberIds = ringingOrder(group);
  const passedOver = new Set(hunt.passedOver);
  return hunt.memberIds.flatMap((id) => (passedOver.has(id) ? [] : (facts.member(id) ?? [])));
}

function ringFreeMembers(turn: Turn, hunt: Hunt) {
  const free = candidatesOf(turn, hunt)
    .filter(hasMobile)
    .filter((member) => standingOf(turn, member) === 'free');
  const roundStart = hunt.rings[0]?.since ?? turn.now;
  const until = Math.max(roundStart + hunt.ringMs, turn.now + timings.shortestRing);
  for (const member of hunt.allAtOnce ? free : free.slice(0, 1)) startRing(turn, hunt, member, until);
}

function waitForMembers(turn: Turn, hunt: Hunt): boolean {
  const standings = candidatesOf(turn, hunt).map((member) => standingOf(turn, member));
  const anyRung = standings.includes('rung');
  if (anyRung) hunt.patientUntil ??= turn.now + hunt.ringMs;
  const limit = Math.max(
    anyRung ? (hunt.patientUntil ?? 0) : 0,
    anyRung || standings.includes('in_call') ? (hunt.queueUntil ?? 0) : 0,
  );
  if (limit <= turn.now) return false;

  if (hunt.idleUntil === null) note(turn, { type: 'queue', target: hunt.target });
  const checkAt =
    hunt.idleUntil !== null && hunt.idleUntil > turn.now ? hunt.idleUntil : turn.now + timings.availabilityCheck;
  hunt.idleUntil = Math.min(limit, checkAt);
  return true;
}

const wantsMore = ({ allAtOnce, rings }: Hunt) => (allAtOnce ? !rings.some(isClaimed) : rings.length === 0);

/** Rings whoever is next, or waits for them. False when there is nobody left to hope for. */
export function advanceHunt(turn: Turn, hunt: Hunt): boolean {
  if (wantsMore(hunt)) ringFreeMembers(turn, hunt);
  hunt.awaited = wantsMore(hunt) ? candidatesOf(turn, hunt).map(({ id }) => id) : [];
  if (hunt.rings.length === 0) return waitForMembers(turn, hunt);
  hunt.idleUntil = null;
  if (!hunt.allAtOnce) hunt.patientUntil = null;
  return true;
}
