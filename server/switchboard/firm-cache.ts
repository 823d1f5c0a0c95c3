import { licences, members, type MemberRow } from '@/drizzle/schema';
import type { RoutingSetup } from '@shared/routing/routing-setup';
import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Step } from '../call-flow/events';
import type { Facts, MemberFacts } from '../call-flow/facts';
import type { Database, Queries } from '../database/database';
import { barOn } from '../phone/allowed-number';
import { isLicensed } from '../records/licence';
import { toPresence } from '../records/member';
import { loadRoutingSetup } from '../records/routing-setup';
import { shareRuns } from './share-runs';

function availabilityOf(row: MemberRow, timezone: string, now: number) {
  const { state, stateUntil } = toPresence({ ...row, inCall: false }, timezone, now);
  return { state: state as MemberFacts['state'], returnsAt: stateUntil ? Date.parse(stateUntil) : null };
}

function loadPeople(db: Queries, orgId: string, ids?: string[]) {
  const wanted = ids ? inArray(members.id, ids) : or(isNull(members.removedAt), isNotNull(members.reservedCallId));
  return db
    .select({ row: members, licence: licences, rowVersion: sql<string>`${members}.xmin::text` })
    .from(members)
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(and(eq(members.orgId, orgId), wanted));
}

/** PostgreSQL changes `rowVersion` with every write to the member's row. */
type Person = Awaited<ReturnType<typeof loadPeople>>[number] & { barred?: boolean };

/** A member's row as a step wants it, and the copy that the step was based on. */
export interface ReservationChange {
  basis: Person;
  row: MemberRow;
}

export type FirmCache = ReturnType<typeof createFirmCache>;

/** One organisation's set-up and people, kept in memory so that a step reads nothing. Call `refresh` before use. */
export function createFirmCache(db: Database, orgId: string) {
  let setup: RoutingSetup;
  let people = new Map<string, Person>();
  let allOutdated = true;
  /** The state revision that each member is known to have reached. */
  const heardRevisions = new Map<string, number>();
  /** Reservations on their way to the database. Other calls go round them instead of losing a race there. */
  const claims = new Map<string, string>();
  let isLoading = false;

  async function loadAll() {
    allOutdated = false;
    const loaded = await db.transaction(
      async (tx) => ({ setup: await loadRoutingSetup(tx, orgId), people: await loadPeople(tx, orgId) }),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    setup = loaded.setup;
    people = new Map(loaded.people.map((person) => [person.row.id, person]));
  }

  async function loadSome(ids: string[]) {
    for (const person of await loadPeople(db, orgId, ids)) people.set(person.row.id, person);
  }

  async function loadOutdated() {
    const ids = [...heardRevisions].flatMap(([id, heard]) =>
      (people.get(id)?.row.stateRevision ?? -1) < heard ? id : [],
    );
    heardRevisions.clear();
    if (!allOutdated && ids.length === 0) return;
    isLoading = true;
    try {
      await (allOutdated ? loadAll() : loadSome(ids));
    } catch (error) {
      allOutdated = true;
      throw error;
    } finally {
      isLoading = false;
    }
  }

  function outdateMember(id: string, revision = Infinity) {
    heardRevisions.set(id, Math.max(revision, heardRevisions.get(id) ?? 0));
  }

  function memberFacts(id: string, now: number): MemberFacts | undefined {
    const person = people.get(id);
    if (!person || person.row.removedAt) return undefined;
    const { row, licence } = person;
    const { organisation } = setup;
    person.barred ??= row.mobileNumber !== null && barOn(row.mobileNumber, organisation) !== null;
    return {
      id,
      name: row.name,
      mobileNumber: person.barred ? null : row.mobileNumber,
      licensed: isLicensed(licence, organisation.timezone, now),
      connectOnPickup: row.connectOnPickup,
      fallback:
        row.fallbackTargetType && row.fallbackTargetId
          ? { type: row.fallbackTargetType, id: row.fallbackTargetId }
          : null,
      ...availabilityOf(row, organisation.timezone, now),
      reservedCallId: row.reservedCallId ?? claims.get(id) ?? null,
      inCall: row.inCall,
    };
  }

  return {
    outdateAll: () => void (allOutdated = true),
    outdateMember,
    refresh: shareRuns(loadOutdated),

    personOf: (id: string) => people.get(id),
    setup: () => setup,
    factsAt: (now: number, isAwaitedByEarlierCall: Facts['isAwaitedByEarlierCall'] = () => false): Facts => ({
      now,
      setup,
      member: (id) => memberFacts(id, now),
      isAwaitedByEarlierCall,
    }),

    claim(changes: ReservationChange[]) {
      for (const { row } of changes) if (row.reservedCallId) claims.set(row.id, row.reservedCallId);
    },
    /** `rowVersions` has the members whose change was saved. */
    settleClaims(changes: ReservationChange[], rowVersions: Record<string, string>) {
      for (const { basis, row } of changes) {
        const rowVersion = rowVersions[row.id];
        if (claims.get(row.id) === row.reservedCallId) claims.delete(row.id);
        const isNewest = rowVersion && people.get(row.id) === basis;
        if (isNewest) people.set(row.id, { ...basis, row, rowVersion });
        if (!isNewest || isLoading) outdateMember(row.id);
      }
    },
    noteGroupAnswer({ groupId, memberId }: NonNullable<Step['groupAnswer']>) {
      const group = people.size > 0 && setup.groups.get(groupId);
      if (group) group.lastAnsweredMemberId = memberId;
    },
  };
}
