import { canBeRung } from '@shared/availability/can-be-rung';
import type { Group } from '@shared/contracts/groups';
import type { TransferMode } from '@shared/contracts/live-calls';
import type { Member } from '@shared/contracts/members';
import { searchText } from '@shared/search-text';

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
  /** The member who sends the call, and those who are in it already. */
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

const gone = (target: TransferTarget): TransferTarget => ({
  ...target,
  available: 0,
  member: target.member && { ...target.member, licensed: false },
});

/** The targets in the places that they had in an earlier list. One who has gone keeps theirs, and newcomers go last. */
export function inSameOrder(targets: TransferTarget[], earlier: TransferTarget[]) {
  if (targets === earlier) return targets;
  const byId = new Map(earlier.map((target) => [target.id, gone(target)]));
  for (const target of targets) byId.set(target.id, target);
  return [...byId.values()];
}

/** A group with nobody free still has its queue and its overflow, but nobody to consult. */
export const canTake = ({ type, available }: TransferTarget, mode: TransferMode) =>
  available > 0 || (type === 'group' && mode === 'blind');

const betweenWords = /[\s-]+/;

/** 4 for the very name, 3 for whole words of it, 2 for their beginnings, 1 for other parts, and otherwise 0. */
function closeness(name: string, typed: string[]) {
  if (!typed.every((part) => name.includes(part))) return 0;
  const words = name.split(betweenWords);
  if (typed.every((word) => words.includes(word))) return typed.length === words.length ? 4 : 3;
  return typed.every((start) => words.some((word) => word.startsWith(start))) ? 2 : 1;
}

/** The closest first, available or not: "anna" means Anna before Annamari, and both before Johanna. */
function matching(targets: TransferTarget[], search: string) {
  if (!search.trim()) return targets;
  const typed = searchText(search).split(betweenWords);
  return targets
    .map((target) => ({ target, score: closeness(searchText(target.name), typed) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ target }) => target);
}

/** `best` is the first one found, if they can take the call. Never the next one instead, who was not asked for. */
export function searchTargets(targets: TransferTarget[], search: string, mode: TransferMode) {
  const found = matching(targets, search);
  const [first] = found;
  return { found, best: search.trim() && first && canTake(first, mode) ? first : undefined };
}
