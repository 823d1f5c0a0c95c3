import { organisations, recordings } from '@/drizzle/schema';
import { dayMs, minuteMs } from '@shared/schedule/wall-clock';
import { and, eq, lt } from 'drizzle-orm';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';
import { deleteRecording, findRecordings } from './store';

/** Bounds a round, so that a newly set retention time neither floods the devices nor holds up a shutdown. */
const mostPerRound = 500;

async function deleteExpiredRecordings(services: Services) {
  const { db, clock, log } = services;
  const firms = await db
    .select({ id: organisations.id, days: organisations.recordingRetentionDays })
    .from(organisations);
  for (const { id, days } of firms) {
    if (days === null) continue;
    const tooOld = and(eq(recordings.orgId, id), lt(recordings.startedAt, new Date(clock.now() - days * dayMs)));
    for (const expired of await findRecordings(db, tooOld).orderBy(recordings.startedAt).limit(mostPerRound)) {
      await deleteRecording(services, expired, null).catch((error: unknown) =>
        log.warn({ err: error, callId: expired.call.id }, 'expired recording not deleted'),
      );
    }
  }
}

export const recordingRetention = recurringJob(5 * minuteMs, deleteExpiredRecordings);
