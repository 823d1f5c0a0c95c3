import { canBeRung } from '@shared/availability/can-be-rung';
import type { Group } from '@shared/contracts/groups';
import type { Member } from '@shared/contracts/members';

export interface TransferTarget {
  type: 'member' | 'group';
  id: string;
  name: string;
  member?: Member;
  /** How many people it would ring. */
  available: number;
  timesUsed: number;
}

interface Choices {
  members: Member[];
  groups: Group[];
  uses: { targetId: string; count: number }[];
  /** Those who are in the call already. */
  exceptIds: string[];
}

/** Whom a call can go to: the available first, and among them the most used. Otherwise in the order given. */
export function transferTargets({ members, groups, uses, exceptIds }: Choices): TransferTarget[] {
  const others = members.filter(({ id, licensed }) => licensed && !exceptIds.includes(id));
  const free = new Set(others.filter(canBeRung).map(({ id }) => id));
  const counts = new Map(uses.map(({ targetId, count }) => [targetId, count]));
  const target = ({ id, name }: Member | Group, memberIds: string[]) => ({
    id,
    name,
    available: memberIds.filter((memberId) => free.has(memberId)).length,
    timesUsed: counts.get(id) ?? 0,
  });
  return [
    ...others.map((member) => ({ type: 'member' as const, member, ...target(member, [member.id]) })),
    ...groups.map((group) => ({ type: 'group' as const, ...target(group, group.memberIds) })),
  ].sort((a, b) => Math.sign(b.available) - Math.sign(a.available) || b.timesUsed - a.timesUsed);
}
