import { healthEndpoints } from '@shared/contracts/health';
import { sql } from 'drizzle-orm';
import { route } from '../http/route';
import type { Services } from '../services';
import { shareRuns } from '../share-runs';
import { within } from '../within';

const patienceMs = 3000;

async function statusOf(probe: Promise<unknown>) {
  const answered = await within(patienceMs, probe, () => false).catch(() => false);
  return answered ? 'up' : 'down';
}

async function lineState(telephony: Services['telephony']) {
  if ((await statusOf(telephony.isReachable())) === 'down') return 'phone_system_down';
  return (await statusOf(telephony.isTrunkUp())) === 'up' ? 'up' : 'trunk_down';
}

export const healthRoutes = ({ db, telephony }: Services) => [
  route(healthEndpoints.get, async ({ response }) => {
    const [database, asterisk] = await Promise.all([
      statusOf(db.execute(sql`select 1`)),
      statusOf(telephony.isReachable()),
    ]);
    const silent = [database === 'down' && 'the database', asterisk === 'down' && 'Asterisk'].filter(Boolean);
    if (silent.length === 0) return { database, asterisk };
    response.status(503);
    return { database, asterisk, code: 'unhealthy', message: `No answer from ${silent.join(' or ')}.` };
  }),

  // Every open app asks, and their probes must not take up the connections that calls need.
  route(
    healthEndpoints.lines,
    shareRuns(async () => ({ state: await lineState(telephony) })),
  ),
];
