import type { MemberRow } from '@/drizzle/schema';
import type { RoutingSetup } from '@shared/routing/routing-setup';
import type { Step } from '../call-flow/events';
import type { Facts } from '../call-flow/facts';
import { oneSnapshot, type Database } from '../database/database';
import { loadRoutingSetup } from '../records/routing-setup';
import { factsOf, loadPeople, peopleByIds, type Person } from './people';
import { shareRuns } from '../share-runs';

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
  const somePeople = peopleByIds(db, orgId);

  async function loadAll() {
    allOutdated = false;
    const loaded = await db.transaction(
      async (tx) => ({ setup: await loadRoutingSetup(tx, orgId), people: await loadPeople(tx, orgId) }),
      oneSnapshot,
    );
    setup = loaded.setup;
    people = new Map(loaded.people.map((person) => [person.row.id, person]));
  }

  async function loadSome(ids: string[]) {
    for (const person of await somePeople.execute({ ids })) people.set(person.row.id, person);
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

  function memberFacts(id: string, now: number) {
    const person = people.get(id);
    if (!person || person.row.removedAt) return undefined;
    const facts = factsOf(person, setup.organisation, now);
    const claimedBy = claims.get(id);
    return claimedBy ? { ...facts, reservedCallId: claimedBy } : facts;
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
        if (isNewest) people.set(row.id, { ...basis, row, rowVersion, known: undefined });
        if (!isNewest || isLoading) outdateMember(row.id);
      }
    },
    noteGroupAnswer({ groupId, memberId }: NonNullable<Step['groupAnswer']>) {
      const group = people.size > 0 && setup.groups.get(groupId);
      if (group) group.lastAnsweredMemberId = memberId;
    },
  };
}
