import { canBeRung } from '@shared/availability/can-be-rung';
import type { Group } from '@shared/contracts/groups';
import type { TransferMode } from '@shared/contracts/live-calls';
import type { Member } from '@shared/contracts/members';
import { matchesSearch, searchText } from '@shared/search-text';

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
export function transferTargets(choices: Partial<Choices>): TransferTarget[] {
  const { members = [], groups = [], uses = [], exceptIds = [] } = choices;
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

/** The targets in the order of an earlier list, with newcomers last. */
export function inSameOrder(targets: TransferTarget[], earlier: TransferTarget[]) {
  if (targets === earlier) return targets;
  const places = new Map(earlier.map(({ id }, place) => [id, place]));
  const placeOf = ({ id }: TransferTarget) => places.get(id) ?? earlier.length;
  return [...targets].sort((a, b) => placeOf(a) - placeOf(b));
}

/** A group with nobody free still has its queue and its overflow, but nobody to consult. */
export const canTake = ({ type, available }: TransferTarget, mode: TransferMode) =>
  available > 0 || (type === 'group' && mode === 'blind');

/** Those with a name that starts as the search does come first: "anna" means Anna before Johanna. */
export function matching(targets: TransferTarget[], search: string) {
  const start = ` ${searchText(search)}`;
  if (!start.trim()) return targets;
  const found = targets.filter(({ name }) => matchesSearch(name, search));
  return [...new Set([...found.filter(({ name }) => ` ${searchText(name)}`.includes(start)), ...found])];
}

/** The first that the search finds, if they can take the call. Never the next one instead, who was not asked for. */
export function bestMatch(targets: TransferTarget[], search: string, mode: TransferMode) {
  const [first] = matching(targets, search);
  return search.trim() && first && canTake(first, mode) ? first : undefined;
}
