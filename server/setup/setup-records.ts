import { groups, menus, messages, numbers, schedules, type OrganisationRow } from '@/drizzle/schema';
import { byName } from '@shared/by-name';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../database/database';
import { found } from '../http/refusals';
import type { Actor } from '../http/route';
import type { Services } from '../services';
import { changeSetup, type SetupChange } from './change-setup';
import { assertVersion, changesIn } from './edits';
import { assertUnused } from './usages';

const tables = { number: numbers, group: groups, schedule: schedules, message: messages, menu: menus };
type RecordType = keyof typeof tables;
export type SetupRow<Type extends RecordType> = (typeof tables)[Type]['$inferSelect'];
type Fields<Type extends RecordType> = Omit<SetupRow<Type>, 'id' | 'orgId' | 'version' | 'position'>;

interface Rules<Type extends RecordType> {
  nameOf(row: SetupRow<Type>): string;
  /** Refuses a record that is about to be saved. `stored` is what it replaces. */
  check?(change: SetupChange, record: Fields<Type> & { id: string }, stored?: SetupRow<Type>): Promise<void>;
  /** The record under the names that the audit trail shows, where its columns have others. */
  audited?(row: SetupRow<Type>): object;
}

/** The steps that numbers, groups, schedules, messages and menus share: lock, check, write, audit and announce. */
export function setupRecords<Type extends RecordType>(services: Services, type: Type, rules: Rules<Type>) {
  type Row = SetupRow<Type>;
  type EditOf = (stored: Row, change: SetupChange) => Partial<Row> | Promise<Partial<Row>>;
  const { nameOf, check, audited = (row: Row) => row } = rules;
  const table: (typeof tables)[RecordType] = tables[type];
  const one = (orgId: string, id: string) => and(eq(table.orgId, orgId), eq(table.id, id));

  async function read(db: Queries, orgId: string, id: string) {
    const [row] = await db.select().from(table).where(one(orgId, id));
    return found(row) as Row;
  }

  async function report(change: SetupChange, action: 'created' | 'changed' | 'deleted', row: Row, before = row) {
    const changes = changesIn(audited(before), audited(row));
    await change.audit({ action, subjectType: type, subjectId: row.id, subjectName: nameOf(row), changes });
    await change.announce(`${type}s`, row.id);
    return row;
  }

  async function createIn(change: SetupChange, fields: Fields<Type>) {
    const record = { ...fields, id: randomUUID(), orgId: change.organisation.id };
    await check?.(change, record);
    const [row] = await change.tx
      .insert(table)
      .values(record as unknown as Row)
      .returning();
    return report(change, 'created', row as Row);
  }

  /** A save that changes nothing keeps the version, and leaves no trace. */
  async function updateIn(change: SetupChange, id: string, editOf: EditOf): Promise<Row> {
    const stored = await read(change.tx, change.organisation.id, id);
    const edit = await editOf(stored, change);
    assertVersion(stored, edit.version);
    if (changesIn(stored, edit).length === 0) return stored;
    await check?.(change, { ...stored, ...edit }, stored);
    const [row] = await change.tx
      .update(table)
      .set({ ...edit, version: stored.version + 1 })
      .where(one(stored.orgId, id))
      .returning();
    return report(change, 'changed', row as Row, stored);
  }

  return {
    list: async (db: Queries, orgId: string) => (await db.select().from(table).where(eq(table.orgId, orgId))) as Row[],

    get: ({ orgId }: Actor, id: string) => read(services.db, orgId, id),

    createIn,
    create: (actor: Actor, fields: Fields<Type>) => changeSetup(services, actor, (change) => createIn(change, fields)),

    updateIn,
    update: (actor: Actor, id: string, editOf: EditOf) =>
      changeSetup(services, actor, (change) => updateIn(change, id, editOf)),

    remove: (actor: Actor, id: string, tidyUp?: (stored: Row, change: SetupChange) => Promise<void>) =>
      changeSetup(services, actor, async (change) => {
        const stored = await read(change.tx, actor.orgId, id);
        if (type !== 'number') await assertUnused(change.tx, actor.orgId, { id, name: nameOf(stored) });
        await change.tx.delete(table).where(one(actor.orgId, id));
        await tidyUp?.(stored, change);
        await report(change, 'deleted', stored);
      }),
  };
}

/** The whole list in the alphabet of the organisation's language. */
export function listByName<Item extends { id: string; name: string }>({ language }: OrganisationRow, items: Item[]) {
  return { items: items.toSorted(byName(language)), nextCursor: null };
}
