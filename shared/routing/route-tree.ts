import type { Group } from '../contracts/groups';
import type { Member } from '../contracts/members';
import type { Digit, VoiceMenu } from '../contracts/menus';
import type { CompanyNumber } from '../contracts/numbers';
import { inSpokenOrder } from './greeting';
import type { ReferenceType } from './references';

/** The records through which a call can pass on, by id. */
export interface Routes {
  numbers: ReadonlyMap<string, CompanyNumber>;
  groups: ReadonlyMap<string, Group>;
  menus: ReadonlyMap<string, VoiceMenu>;
  members: ReadonlyMap<string, Member>;
}

interface Way {
  /** Why a call takes this way. */
  when: 'always' | 'open' | 'closed' | 'key' | 'timeout' | 'invalid' | 'no_choice' | 'overflow' | 'fallback';
  digit?: Digit;
  type: ReferenceType | 'number' | 'repeat' | 'back';
  /** For Repeat and Back, the menu that has the key. */
  id: string;
}

export interface RouteStep extends Way {
  branches: RouteStep[];
  /** Its branches are left out here, since they are drawn where the step first appears. */
  repeated: boolean;
}

const way = (when: Way['when'], type: Way['type'], id: string, digit?: Digit): Way => ({ when, type, id, digit });

function waysFromMenu(menu: VoiceMenu): Way[] {
  const keys = inSpokenOrder(menu.options).map(({ digit, targetType, targetId }) =>
    way('key', targetType, targetId ?? menu.id, digit),
  );
  const timeout = way('timeout', menu.timeoutTargetType, menu.timeoutTargetId);
  const invalid = way('invalid', menu.invalidTargetType, menu.invalidTargetId);
  return timeout.id === invalid.id ? [...keys, { ...timeout, when: 'no_choice' }] : [...keys, timeout, invalid];
}

function waysFrom({ groups, menus, members }: Routes, { type, id }: Pick<Way, 'type' | 'id'>): Way[] {
  const [menu, group, member] = [menus.get(id), groups.get(id), members.get(id)];
  if (type === 'menu' && menu) return waysFromMenu(menu);
  if (group) return [way('overflow', group.overflowTargetType, group.overflowTargetId)];
  if (member?.fallbackTargetType && member.fallbackTargetId)
    return [way('fallback', member.fallbackTargetType, member.fallbackTargetId)];
  return [];
}

function waysIn(number: CompanyNumber): Way[] {
  const entry = way('always', number.entryTargetType, number.entryTargetId);
  if (!number.scheduleId) return [entry];
  return [{ ...entry, when: 'open' }, way('closed', number.closedTargetType, number.closedTargetId)];
}

/** Every way that a call can take. Each record branches once, nearest to the root, so loops end and the tree stays small. */
export function routeTree(routes: Routes, type: 'number' | 'menu', id: string): RouteStep {
  const number = routes.numbers.get(id);
  const toStep = (to: Way): RouteStep => ({ ...to, branches: [], repeated: false });

  function waysOn(step: RouteStep) {
    if (!number || (step.type !== 'number' && step.type !== 'schedule')) return waysFrom(routes, step);
    return step.type === 'number' && number.scheduleId
      ? [way('always', 'schedule', number.scheduleId)]
      : waysIn(number);
  }

  const root = toStep(way('always', type, id));
  const branched = new Set<string>();
  const steps = [root];
  for (const step of steps) {
    const ways = waysOn(step);
    if (ways.length === 0) continue;
    step.repeated = branched.has(step.id);
    if (step.repeated) continue;
    branched.add(step.id);
    step.branches = ways.map(toStep);
    steps.push(...step.branches);
  }
  return root;
}

/** The ids of all that a call to any of the numbers can come to. */
export function reachedIds(routes: Routes): Set<string> {
  const reached = new Set<string>();
  const ways = [...routes.numbers.values()].flatMap(waysIn);
  for (const next of ways) {
    if (reached.has(next.id)) continue;
    reached.add(next.id);
    ways.push(...waysFrom(routes, next));
  }
  return reached;
}

export const stepsOf = (step: RouteStep): RouteStep[] => [step, ...step.branches.flatMap(stepsOf)];
