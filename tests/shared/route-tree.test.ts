import { keysOf, writeGreeting } from '@shared/routing/greeting';
import { reachedIds, routeTree, stepsOf } from '@shared/routing/route-tree';
import { expect, test } from 'vitest';

/** An id such as `menu:main` also gives the type. */
const to = (role, id) => ({ [`${role}TargetType`]: id.split(':')[0], [`${role}TargetId`]: id });
const key = (digit, id) => ({ digit, targetType: id.split(':')[0], targetId: id.includes(':') ? id : null });
const menu = (id, options) => ({ id, options, ...to('timeout', 'message:vm'), ...to('invalid', 'message:vm') });
const number = (entry, fields) => ({
  id: 'number:1',
  scheduleId: null,
  ...to('entry', entry),
  ...to('closed', 'menu:night'),
  ...fields,
});
const routesOf = (...records) =>
  Object.fromEntries(
    ['number', 'group', 'menu', 'member'].map((type) => [
      `${type}s`,
      new Map(records.filter(({ id }) => id.startsWith(`${type}:`)).map((record) => [record.id, record])),
    ]),
  );
const outline = (step, indent = '') => [
  `${indent}${step.digit ?? step.when} ${step.id}${step.repeated ? ' again' : ''}`,
  ...step.branches.flatMap((branch) => outline(branch, `${indent} `)),
];

test('a loop through people ends where it meets itself', () => {
  const routes = routesOf(
    number('group:a', { scheduleId: 'schedule:1', ...to('closed', 'message:vm') }),
    { id: 'group:a', ...to('overflow', 'member:b') },
    { id: 'member:b', ...to('fallback', 'group:a') },
  );
  expect(outline(routeTree(routes, 'number', 'number:1'))).toEqual([
    'always number:1',
    ' always schedule:1',
    '  open group:a',
    '   overflow member:b',
    '    fallback group:a again',
    '  closed message:vm',
  ]);
});

test('300 menus that each lead twice to the next make a tree of their own size', () => {
  const menus = Array.from({ length: 300 }, (_, n) =>
    menu(`menu:${n}`, [key('1', `menu:${n + 1}`), key('2', `menu:${n + 1}`)]),
  );
  expect(stepsOf(routeTree(routesOf(...menus), 'menu', 'menu:0'))).toHaveLength(1 + 300 * 3);
});

test('a menu is reached only by a way that a call can take', () => {
  const others = [{ id: 'group:a', ...to('overflow', 'menu:overflow') }, menu('menu:night', [key('1', 'menu:duty')])];
  const menusReached = (fields) =>
    [...reachedIds(routesOf(number('group:a', fields), ...others))].filter((id) => id.startsWith('menu:')).sort();
  expect(menusReached({})).toEqual(['menu:overflow']);
  expect(menusReached({ scheduleId: 'schedule:1' })).toEqual(['menu:duty', 'menu:night', 'menu:overflow']);
});

test('a greeting names the keys in the order of speech, whatever order they were given in', () => {
  const options = [key('*', 'back'), key('0', 'member:Vaihde'), key('2', 'group:Myynti')];
  expect(writeGreeting(options, ({ targetId }) => targetId.split(':')[1], 'fi')).toBe(
    'Myynti, paina 2.\nVaihde, paina 0.\nJos haluat palata takaisin, paina tähteä.',
  );
  expect(keysOf(options.toReversed())).toBe(keysOf(options));
});
