import type { Named } from '@shared/contracts/fields';
import type { NamedTarget } from '@shared/contracts/targets';
import type { RoutedGroup } from '@shared/routing/routing-setup';
import type { Hunt } from './call';
import { named, type Turn } from './turn';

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
