import { licences, members, type LicenceRow, type MemberRow } from '@/drizzle/schema';
import { backAt } from '@shared/availability/member-state';
import type { Organisation } from '@shared/contracts/organisation';
import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { MemberFacts } from '../call-flow/facts';
import type { Queries } from '../database/database';
import { barOn } from '../phone/allowed-number';
import { isLicensed } from '../records/licence';
import { toPresence } from '../records/member';

/** The member's choice, after the return time and working hours have had their say. */
function availabilityOf(row: MemberRow, timezone: string, now: number) {
  const { state, stateUntil } = toPresence({ ...row, inCall: false }, timezone, now);
  return { state: state as MemberFacts['state'], returnsAt: backAt(stateUntil, row.workingHours, timezone) };
}

export interface Person {
  row: MemberRow;
  licence: LicenceRow | null;
  /** PostgreSQL changes this with every write to the member's row. */
  rowVersion: string;
  isBarred?: boolean;
  known?: { minute: number; hasReturned: boolean; facts: MemberFacts };
}

const selectPeople = (db: Queries, orgId: string, wanted: SQL | undefined) =>
  db
    .select({ row: members, licence: licences, rowVersion: sql<string>`${members}.xmin::text` })
    .from(members)
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(and(eq(members.orgId, orgId), wanted));

/** A member who was removed during a call is kept until the call frees them. */
export const loadPeople = (db: Queries, orgId: string): Promise<Person[]> =>
  selectPeople(db, orgId, or(isNull(members.removedAt), isNotNull(members.reservedCallId)));

/** Prepared, since every call of the organisation waits for it after a member's state has changed. */
export const peopleByIds = (db: Queries, orgId: string) =>
  selectPeople(db, orgId, sql`${members.id} = any(${sql.placeholder('ids')})`).prepare('people_by_ids');

export function factsOf(person: Person, organisation: Organisation, now: number): MemberFacts {
  const { row, licence, known } = person;
  // Each step asks about a whole group. Working hours and licences turn only on the minute.
  const minute = Math.floor(now / 60_000);
  const hasReturned = row.stateUntil !== null && row.stateUntil.getTime() <= now;
  if (known?.minute === minute && known.hasReturned === hasReturned) return known.facts;

  person.isBarred ??= row.mobileNumber !== null && barOn(row.mobileNumber, organisation) !== null;
  const facts = {
    id: row.id,
    name: row.name,
    mobileNumber: person.isBarred ? null : row.mobileNumber,
    licensed: isLicensed(licence, organisation.timezone, now),
    connectOnPickup: row.connectOnPickup,
    fallback:
      row.fallbackTargetType && row.fallbackTargetId
        ? { type: row.fallbackTargetType, id: row.fallbackTargetId }
        : null,
    ...availabilityOf(row, organisation.timezone, now),
    reservedCallId: row.reservedCallId,
    inCall: row.inCall,
  };
  person.known = { minute, hasReturned, facts };
  return facts;
}
