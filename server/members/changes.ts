import { groups, licences, members, signIns, type MemberRow } from '@/drizzle/schema';
import type { AuditEntry } from '@shared/contracts/audit';
import type { OutputOf } from '@shared/contracts/endpoint';
import type { Named } from '@shared/contracts/fields';
import type { memberEndpoints } from '@shared/contracts/members';
import { limits } from '@shared/limits';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { lockMember, saveStateChange } from '../availability/state-changes';
import { found } from '../http/refusals';
import { assertLicensedAdminRemains, handOver, setLicensed } from '../licences/assignment';
import type { SetupChange } from '../setup/change-setup';
import { assertVersion, changesIn } from '../setup/edits';
import { assertUnused } from '../setup/usages';
import { checkedEdit, checkedMobile } from './checked-edit';
import { readMembers } from './read-members';
import { emailTaken } from './refusals';

const readBack = async ({ tx, organisation, now }: SetupChange, id: string) =>
  found((await readMembers(tx, organisation, now, id))[0]);

async function record(
  change: SetupChange,
  action: AuditEntry['action'],
  { id, name }: Named,
  changes: AuditEntry['changes'] = [],
) {
  await change.audit({ action, subjectType: 'member', subjectId: id, subjectName: name, changes });
  await change.announce('members', id);
}

/** "aino.aalto@…" is Aino Aalto until someone says otherwise. */
const nameFrom = (email: string) =>
  email
    .slice(0, Math.min(email.indexOf('@'), limits.nameLength))
    .replace(/(?<=\p{L})[._](?=\p{L})/gu, ' ')
    .replace(/(?<!\p{L})\p{L}/gu, (initial) => initial.toUpperCase());

export async function addMember(change: SetupChange, body: OutputOf<typeof memberEndpoints.create, 'body'>) {
  const { tx, organisation, now } = change;
  const { email, role, licensed, name = nameFrom(email) } = body;
  const id = randomUUID();
  const mobileNumber = body.mobileNumber && (await checkedMobile(change, id, body.mobileNumber));
  const { rowCount } = await tx
    .insert(members)
    .values({ id, orgId: organisation.id, email, name, role, mobileNumber, updatedAt: new Date(now) })
    .onConflictDoNothing();
  if (!rowCount) throw emailTaken();
  await record(change, 'created', { id, name });
  await setLicensed(change, { id, name }, licensed);
  return readBack(change, id);
}

export async function editMember(
  change: SetupChange,
  id: string,
  body: OutputOf<typeof memberEndpoints.update, 'body'>,
) {
  const { tx, organisation, now } = change;
  const { version, licensed, ...given } = body;
  const stored = await lockMember(tx, organisation.id, id);
  assertVersion(stored, version);
  const edit = await checkedEdit(change, stored, given);
  const changes = changesIn<MemberRow>(stored, edit);
  const named = { id, name: edit.name ?? stored.name };
  if (changes.length > 0) {
    await saveStateChange(tx, stored, { ...edit, version: stored.version + 1 }, organisation.timezone, now);
    await record(change, 'changed', named, changes);
  }
  if (licensed !== undefined) await setLicensed(change, named, licensed);
  if (stored.role === 'admin') await assertLicensedAdminRemains(change);
  return readBack(change, id);
}

export async function removeMember(change: SetupChange, id: string): Promise<void> {
  const { tx, organisation, now } = change;
  const stored = await lockMember(tx, organisation.id, id);
  const personal = { mobileNumber: null, stateNote: null, stateUntil: null, workingHours: null };
  const references = { displayNumberId: null, fallbackTargetType: null, fallbackTargetId: null };
  await saveStateChange(
    tx,
    stored,
    { ...personal, ...references, removedAt: new Date(now) },
    organisation.timezone,
    now,
  );
  await assertLicensedAdminRemains(change);
  await assertUnused(tx, organisation.id, stored);

  const left = await tx
    .update(groups)
    .set({
      placeIds: sql`array_remove(${groups.placeIds}, ${id})`,
      leftIds: sql`array_remove(${groups.leftIds}, ${id})`,
      version: sql`${groups.version} + 1`,
    })
    .where(and(eq(groups.orgId, organisation.id), arrayContains(groups.placeIds, [id])));
  if (left.rowCount) await change.announce('groups', null);
  if (await tx.$count(licences, eq(licences.memberId, id))) await handOver(change, stored, null);
  await tx.update(signIns).set({ deviceToken: null }).where(eq(signIns.email, stored.email));
  await record(change, 'deleted', stored);
}
