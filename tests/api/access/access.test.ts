import { featureRoutes } from '@/server/features';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient } from '../../support/api-client';
import { signedIn } from '../../support/firm';
import { startTestServer } from '../../support/test-server';
import { furnishedFirm } from './furnished-firm';
import { requestTo, routeName, routeTable } from './route-table';

let server, ours, theirs, visitors;
beforeAll(async () => {
  server = await startTestServer();
  [ours, theirs] = [await furnishedFirm(server), await furnishedFirm(server)];
  visitors = {
    tokenless: apiClient(server.url),
    stranger: signedIn(server, 'stranger@example.com'),
    unlicensed: await ours.addMember({ role: 'admin', licence: null }),
    expired: await ours.addMember({ role: 'admin', licence: { validUntil: '2020-01-01' } }),
    agent: ours.agents[2],
  };
});
afterAll(() => server.stop());

const token = { tokenless: '401 unauthenticated', stranger: '403 not_member' };
const licence = { ...token, unlicensed: '403 licence', expired: '403 licence' };
const turnedAway = { token, licence, admin: { ...licence, agent: '403 forbidden' } };

/** The body once for each id in it, with that one id swapped for the other organisation's. */
function withEachIdForeign(body) {
  const json = JSON.stringify(body);
  return Object.keys(ours.ids).flatMap((kind) =>
    [...json.matchAll(/[0-9a-f-]{36}/g)]
      .filter(([id]) => id === ours.ids[kind])
      .map(({ index }) => JSON.parse(json.slice(0, index) + theirs.ids[kind] + json.slice(index + 36))),
  );
}

test('the table has every route that the server has', () => {
  const served = featureRoutes(server.services).map(({ endpoint }) => routeName(endpoint));
  expect(Object.keys(routeTable).sort()).toEqual(served.sort());
});

for (const [name, { needs, id, body, otherBody }] of Object.entries(routeTable)) {
  if (needs !== 'nothing') {
    test(`${name} turns away everyone without ${needs}`, async () => {
      const request = requestTo(name, ours.ids);
      const answers = {};
      for (const visitor of Object.keys(turnedAway[needs])) {
        const reply = await visitors[visitor].request(request.method, request.path, request.body);
        answers[visitor] = `${reply.status} ${reply.body.code}`;
      }
      expect(answers).toEqual(turnedAway[needs]);
    });
  }

  if (id) {
    test(`${name} does not know another organisation’s id in the path`, async () => {
      const { method, path } = requestTo(name, theirs.ids);
      expect((await ours.admin.request(method, path, body?.(ours.ids))).status).toBe(404);
    });
  } else if (name.startsWith('GET')) {
    test(`${name} shows nothing of another organisation`, async () => {
      const answer = JSON.stringify(await ours.admin.get(requestTo(name, ours.ids).path));
      expect([theirs.orgId, ...Object.values(theirs.ids)].filter((foreign) => answer.includes(foreign))).toEqual([]);
    });
  }

  if (body?.length) {
    test(`${name} does not take another organisation’s id in the body`, async () => {
      const { method, path } = requestTo(name, ours.ids);
      const bodies = [body, otherBody].filter(Boolean).flatMap((make) => withEachIdForeign(make(ours.ids)));
      expect(bodies).not.toEqual([]);
      for (const sent of bodies) {
        const reply = await ours.admin.request(method, path, sent);
        expect(reply.status, JSON.stringify([sent, reply.body])).toBeOneOf([400, 404]);
      }
    });
  }
}

describe('the socket', () => {
  test.each(Object.entries(licence))('turns away the %s', async (visitor, refusal) => {
    const { closed, events } = await visitors[visitor].listen();
    expect([(await closed).reason, events]).toEqual([refusal.split(' ')[1], []]);
  });

  test('tells nothing of another organisation', async () => {
    const { events } = await ours.admin.listen();
    await theirs.admin.put('/members/me/state', { state: 'busy' });
    await ours.admin.put('/members/me/state', { state: 'away' });
    await expect
      .poll(() => events.filter((event) => event.type === 'state'))
      .toMatchObject([{ memberId: ours.admin.id }]);
  });
});
