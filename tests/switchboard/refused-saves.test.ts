import { createLogger } from '@/server/logger';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

async function start(options = {}) {
  const server = await startTestServer({ log: createLogger('silent') });
  onTestFinished(() => server.stop().finally(server.network.stop));
  const run = (statement) => server.db.execute(sql.raw(statement));
  return {
    server,
    network: server.network,
    // A sequence keeps count through the rollbacks.
    refuseSaves: (condition) =>
      run(`create sequence refusals;
        create function refuse() returns trigger language plpgsql
          as $$ begin perform nextval('refusals'); raise ${condition}; end $$;
        create trigger refuse before insert on live_calls for each row execute function refuse()`),
    hasRefused: async () => (await run('select is_called from refusals')).rows[0].is_called,
    allowSaves: () => run('drop function refuse cascade'),
    ...(await createReception(server, options)),
  };
}

it.each(['disk_full', 'read_only_sql_transaction'])('calls wait out a database that says %s', async (condition) => {
  const { network, refuseSaves, hasRefused, allowSaves, a, number, phoneOf, accept, voicesHeardBy } = await start();
  await refuseSaves(condition);
  const x = network.call({ from: '+358401234567', to: number.e164 });
  await expect.poll(hasRefused).toBe(true);
  await expect.poll(() => network.hears(x).background).toBe('ringback');

  await allowSaves();
  await expect.poll(() => phoneOf(a)?.status).toBe('ringing');
  await accept(a);
  expect(voicesHeardBy(x)).toEqual([a.mobileNumber]);
});

it('a call whose end could not be saved is closed once it can be, and frees its member', async () => {
  const { network, refuseSaves, allowSaves, a, talk, hangUp, logged, stateOf, voicesHeardBy } = await start();
  const { x, id } = await talk(a);
  await refuseSaves('check_violation');
  await hangUp(x);
  expect([network.liveLines(), await stateOf(a)]).toEqual([[], 'in_call']);

  await allowSaves();
  await expect.poll(() => logged(id)).toMatchObject({ status: 'failed' });
  expect(voicesHeardBy((await talk(a)).x)).toEqual([a.mobileNumber]);
});
