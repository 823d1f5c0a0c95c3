import type { OrganisationRow } from '@/drizzle/schema';
import type { Endpoint, OutputOf } from '@shared/contracts/endpoint';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { oneSnapshot, type Queries } from '../database/database';
import type { Services } from '../services';
import { route, type Route } from './route';

const keptBytes = 4 * 1024 * 1024;
const [pack, unpack] = [promisify(gzip), promisify(gunzip)];

/** It is not told who asks, so what it gives is the same for everyone whom the endpoint lets in. */
type Reading<Result> = (db: Queries, organisation: OrganisationRow, now: number) => Promise<Result>;

export interface List<E extends Endpoint> {
  /** Something quick to read that changes whenever the list would. */
  edition: Reading<unknown>;
  read: Reading<OutputOf<E, 'reply'>>;
}

/**
 * The route of a list that is sent whole. Each organisation's latest answer is kept, ready to send. Every request
 * asks the database for the edition, so no change is missed, whichever process made it.
 */
export function keptList<E extends Endpoint & { access: 'member' | 'admin' }>(
  { db, clock }: Services,
  endpoint: E,
  list: List<E>,
): Route {
  const editionOf: Reading<string> = async (db, organisation, now) =>
    JSON.stringify([organisation, await list.edition(db, organisation, now)]);

  async function prepare(organisation: OrganisationRow) {
    const now = clock.now();
    const { edition, reply } = await db.transaction(
      async (tx) => ({
        edition: await editionOf(tx, organisation, now),
        reply: await list.read(tx, organisation, now),
      }),
      oneSnapshot,
    );
    return { edition, packed: await pack(JSON.stringify(reply)) };
  }

  // A change makes every device ask at once, and they share one reading.
  const answers = new LRUCache<string, Awaited<ReturnType<typeof prepare>>, OrganisationRow>({
    maxSize: keptBytes,
    sizeCalculation: ({ packed }) => packed.buffer.byteLength,
    fetchMethod: (_orgId, _outdated, { context }) => prepare(context),
    ignoreFetchAbort: true,
  });

  return route<Endpoint & { access: 'member' | 'admin' }>(endpoint, async ({ actor, request, response }) => {
    const { orgId, organisation: context } = actor;
    const edition = await editionOf(db, context, clock.now());
    const kept = await answers.forceFetch(orgId, { context });
    const { packed } =
      kept.edition === edition ? kept : await answers.forceFetch(orgId, { context, forceRefresh: true });

    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(packed);
    else response.send(await unpack(packed));
  });
}
