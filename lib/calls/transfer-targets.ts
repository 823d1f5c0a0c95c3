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

const wordsOf = (text: string) => searchText(text).split(/[\s-]+/);

/** 3 for the very name, 2 for whole words of it, 1 for their beginnings, and otherwise 0. */
function closeness(name: string, typed: string[]) {
  const words = wordsOf(name);
  if (typed.every((word) => words.includes(word))) return typed.length === words.length ? 3 : 2;
  return typed.every((start) => words.some((word) => word.startsWith(start))) ? 1 : 0;
}

/** The closest first, available or not: "anna" means Anna before Annamari, and both before Johanna. */
export function matching(targets: TransferTarget[], search: string) {
  if (!search.trim()) return targets;
  const typed = wordsOf(search);
  return targets
    .filter(({ name }) => matchesSearch(name, search))
    .map((target) => ({ target, score: closeness(target.name, typed) }))
    .sort((a, b) => b.score - a.score)
    .map(({ target }) => target);
}

/** The first that the search finds, if they can take the call. Never the next one instead, who was not asked for. */
export function bestMatch(targets: TransferTarget[], search: string, mode: TransferMode) {
  const [first] = matching(targets, search);
  return search.trim() && first && canTake(first, mode) ? first : undefined;
}
