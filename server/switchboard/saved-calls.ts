import { liveCalls } from '@/drizzle/schema';
import { and, eq, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Call } from '../call-flow/call';
import type { LineCommand } from '../call-flow/lines';
import type { Queries } from '../database/database';

export interface SavedCall {
  node: string;
  call: Call;
  /** What the last step may not have got to do. */
  effects: LineCommand[] | null;
}

const savedCalls = (db: Queries, ...conditions: (SQL | undefined)[]) =>
  db
    .select({ node: liveCalls.node, call: liveCalls.state, effects: liveCalls.effects })
    .from(liveCalls)
    .where(and(...conditions)) as Promise<SavedCall[]>;

const goesOn = isNull(liveCalls.endedAt);

export const savedCall = async (db: Queries, orgId: string, id: string) =>
  (await savedCalls(db, eq(liveCalls.orgId, orgId), eq(liveCalls.id, id)))[0];

export const callsOfOrganisation = (db: Queries, orgId: string) => savedCalls(db, eq(liveCalls.orgId, orgId), goesOn);

export const unfinishedCallsOn = (db: Queries, node: string) =>
  savedCalls(db, eq(liveCalls.node, node), or(goesOn, isNotNull(liveCalls.effects)));

export const callsOnOtherNodes = (db: Queries, node: string) => savedCalls(db, ne(liveCalls.node, node), goesOn);
