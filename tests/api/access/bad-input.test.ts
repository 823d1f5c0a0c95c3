import { featureRoutes } from '@/server/features';
import { errorReply } from '@shared/contracts/errors';
import { limits } from '@shared/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { furnishedFirm } from './furnished-firm';
import { requestTo, routeName, routeTable } from './route-table';

let server, firm, endpoints;
beforeAll(async () => {
  server = await startTestServer();
  firm = await furnishedFirm(server);
  endpoints = new Map(featureRoutes(server.services).map(({ endpoint }) => [routeName(endpoint), endpoint]));
});
afterAll(() => server.stop());

const awkward = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...[
        null,
        true,
        0,
        -1,
        1.5,
        2 ** 31,
        1e308,
        [],
        [[]],
        [null],
        {},
        '',
        ' ',
        '\0',
        'a\0b',
        '\ud800',
        '\r\nTo: x',
        '%',
        '\\',
        "'",
        '"',
        '=1+1',
      ],
      ...[
        'constructor',
        '__proto__',
        'ä'.repeat(3000),
        '+',
        '+0',
        '0'.repeat(20),
        '9'.repeat(20),
        '24:00',
        '2030-02-30',
        '0000-00-00',
      ],
      ...[
        '0000-01-01T00:00:00Z',
        '0001-01-01T00:00:00+23:59',
        '9999-12-31T23:59:59-23:59',
        '00000000-0000-0000-0000-000000000000',
      ],
    ),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])])
    : [];

function withValueAt(body, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(body ?? {}), { [key]: withValueAt(body?.[key], rest, value) });
}

/** Requests that differ from a sound one in a single place. */
function spoiledRequests(name, { body, query, uploadBytes, method, path }) {
  const sound = requestTo(name, firm.ids);
  const inAddress = (value) =>
    new URLSearchParams({ '': typeof value === 'string' ? value : JSON.stringify(value) }).toString().slice(1);
  const bodyPaths =
    method === 'get' ? [] : [[], ...pathsIn(sound.body), ...Object.keys(body?.shape ?? {}).map((key) => [key])];
  const spoilers = [
    ...bodyPaths.map((at) => (value) => ({ body: withValueAt(sound.body, at, value) })),
    ...['unknown', ...Object.keys(query?.shape ?? {})].map((key) => (value) => ({
      path: `${sound.path.replace(new RegExp(`\\b${key}=[^&]*`), '')}&${key}=${inAddress(value)}`,
    })),
    ...(path.includes(':id') ? [(value) => ({ path: path.replace(':id', `x${inAddress(value).slice(0, 50)}`) })] : []),
    ...(uploadBytes ? [(value) => ({ body: Buffer.from(`Name,Phone\n${JSON.stringify(value)},0401234567`) })] : []),
  ];
  const requests = fc
    .tuple(fc.constantFrom(...spoilers), awkward)
    .map(([spoil, value]) => ({ ...sound, ...spoil(value) }));
  return [sound, ...fc.sample(requests, { seed: 20_301, numRuns: spoilers.length * 8 })];
}

test.each(Object.keys(routeTable))('%s answers bad input within its contract, never with a 500', async (name) => {
  const endpoint = endpoints.get(name);
  const admin = await firm.addMember({ role: 'admin' });
  for (const { method, path, body } of spoiledRequests(name, endpoint)) {
    const reply = await admin.request(method, path.slice(0, 8000), body);
    const sent = JSON.stringify({ path, body }).slice(0, 600);
    expect(reply.status, sent).toBeLessThan(500);
    expect((reply.status >= 400 ? errorReply : endpoint.reply)?.safeParse(reply.body).error, sent).toBeUndefined();
  }
});

test.each([
  ['cut JSON', '{"name":', 400],
  ['deep nesting', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['a body past the limit', JSON.stringify({ name: 'a'.repeat(limits.jsonBodyBytes) }), 413],
])('%s is refused', async (_kind, json, status) => {
  const reply = await firm.admin.request('post', '/groups', Buffer.from(json));
  expect([reply.status, errorReply.safeParse(reply.body).success]).toEqual([status, true]);
});
