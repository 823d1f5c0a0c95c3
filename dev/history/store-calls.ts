import { callEvents, callParts, calls, callSums, memberSums, quarterSums } from '@/drizzle/schema';
import type { CallRecord } from '@shared/contracts/call-records';
import { outsideNumberOf } from '@shared/log/call-facts';
import { inArray } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { partsOf, recordOf } from '../../server/call-flow/views';
import type { Queries } from '../../server/database/database';
import { tallyMenuUse } from '../../server/menus/usage';
import type { SimulatedCall } from './simulate-day';

/** Keeps a statement under PostgreSQL's limit on parameters. */
const rowsPerInsert = 1000;

async function insertAll<Table extends PgTable>(db: Queries, table: Table, rows: Table['$inferInsert'][]) {
  for (let start = 0; start < rows.length; start += rowsPerInsert) {
    await db.insert(table).values(rows.slice(start, start + rowsPerInsert));
  }
}

const toRecord = ({ call }: SimulatedCall): CallRecord => ({
  ...recordOf(call, call.startedAt),
  hasRecording: false,
  hasVoicemail: false,
  note: null,
});

const dateOrNull = (instant: string | null) => (instant === null ? null : new Date(instant));

/** Writes the log rows, timelines and members' parts that the switchboard would have written. */
export async function storeCalls(db: Queries, simulated: SimulatedCall[]): Promise<CallRecord[]> {
  const records = simulated.map(toRecord);
  const rows = records.map((call) => ({
    ...call,
    outsideE164: outsideNumberOf(call),
    startedAt: new Date(call.startedAt),
    answeredAt: dateOrNull(call.answeredAt),
    endedAt: dateOrNull(call.endedAt),
  }));
  const events = simulated.flatMap(({ call: { id, orgId }, timeline }) =>
    timeline.map(({ at, entry }, position) => ({ callId: id, orgId, position, at: new Date(at), entry })),
  );
  const parts = simulated.flatMap(({ call }) =>
    partsOf(call).map((part) => ({ ...part, callId: call.id, orgId: call.orgId, startedAt: new Date(call.startedAt) })),
  );
  await insertAll(db, calls, rows);
  await insertAll(db, callEvents, events);
  await insertAll(db, callParts, parts);
  await tallyMenuUse(
    db,
    inArray(
      callEvents.callId,
      records.map(({ id }) => id),
    ),
  );
  // These calls are of past days, which may have been added up already. The server does that again.
  for (const table of [callSums, quarterSums, memberSums])
    await db.delete(table).where(
      inArray(
        table.orgId,
        records.map(({ orgId }) => orgId),
      ),
    );
  return records;
}
