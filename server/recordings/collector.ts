import { calls, pendingRecordings } from '@/drizzle/schema';
import { and, eq, isNotNull } from 'drizzle-orm';
import pLimit from 'p-limit';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';
import { collectRecording } from './collect';

const retryMs = 30_000;

/** Collects each recording as it ends, and keeps trying those that are left over. */
export function recordingCollector(services: Services) {
  const { db, log, telephony, switchboard } = services;
  // One at a time: a long recording is hundreds of megabytes, and converting it must leave the cores to the calls.
  const inTurn = pLimit(1);
  const waiting = new Set<string>();
  // Only the server that controls the phone system hears from it. A standby leaves the recordings alone.
  let collecting = false;
  let stopped = false;

  async function collect(sourceId: string) {
    if (waiting.has(sourceId)) return;
    waiting.add(sourceId);
    await inTurn(async () => {
      waiting.delete(sourceId);
      if (stopped) return;
      await collectRecording(services, sourceId).catch((error: unknown) =>
        log.warn({ err: error, recordingId: sourceId }, 'recording not collected yet, and kept on the phone system'),
      );
    });
  }

  async function collectLeftovers() {
    if (!collecting) return;
    const leftovers = await db
      .select({ sourceId: pendingRecordings.sourceId })
      .from(pendingRecordings)
      .innerJoin(calls, eq(calls.id, pendingRecordings.callId))
      .where(and(eq(pendingRecordings.node, telephony.node), isNotNull(calls.endedAt)))
      .orderBy(pendingRecordings.startedAt);
    for (const { sourceId } of leftovers) await collect(sourceId);
  }

  const leave = switchboard.join({
    recordingStarted: (tx, { recordingId, ...started }) =>
      tx
        .insert(pendingRecordings)
        .values({ ...started, sourceId: recordingId, startedAt: new Date(services.clock.now()) })
        .onConflictDoNothing(),
    recordingEnded(sourceId) {
      collecting = true;
      return sourceId ? collect(sourceId) : collectLeftovers();
    },
  });
  const stopRetries = recurringJob(retryMs, collectLeftovers)(services);

  return async () => {
    stopped = true;
    leave();
    await Promise.all([stopRetries(), inTurn(() => {})]);
  };
}
