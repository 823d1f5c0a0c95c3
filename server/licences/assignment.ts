import { licences, members, type LicenceRow } from '@/drizzle/schema';
import type { Named } from '@shared/contracts/fields';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { isLicensed } from '../records/licence';
import type { SetupChange } from '../setup/change-setup';
import { lastAdministrator, noFreeLicence } from './refusals';

const isActive = ({ organisation, now }: SetupChange, licence: LicenceRow) =>
  isLicensed(licence, organisation.timezone, now);

/** Gives the member this licence in place of any that they had, or with null only takes theirs back. */
export async function handOver(change: SetupChange, member: Named, licenceId: string | null): Promise<void> {
  const { tx, organisation } = change;
  const ours = eq(licences.orgId, organisation.id);
  await tx
    .update(licences)
    .set({ memberId: null })
    .where(and(ours, eq(licences.memberId, member.id)));
  if (licenceId)
    await tx
      .update(licences)
      .set({ memberId: member.id })
      .where(and(ours, eq(licences.id, licenceId)));
  await tx
    .update(members)
    .set({ version: sql`${members.version} + 1` })
    .where(and(eq(members.orgId, organisation.id), eq(members.id, member.id)));
  await change.audit({
    action: licenceId ? 'assigned' : 'unassigned',
    subjectType: 'licence',
    subjectId: member.id,
    subjectName: member.name,
  });
  await change.announce('licences', null);
  await change.announce('members', member.id);
}

/** Takes the free licence that lasts longest, or gives the member's back. */
export async function setLicensed(change: SetupChange, member: Named, wanted: boolean): Promise<void> {
  const all = await change.tx
    .select()
    .from(licences)
    .where(eq(licences.orgId, change.organisation.id))
    .orderBy(desc(licences.validUntil));
  const active = all.filter((licence) => isActive(change, licence));
  if (wanted === active.some((licence) => licence.memberId === member.id)) return;
  if (!wanted) return handOver(change, member, null);
  const free = active.find((licence) => licence.memberId === null);
  if (!free) throw noFreeLicence();
  await handOver(change, member, free.id);
}

/** Call it after the change: the refusal rolls the change back. */
export async function assertLicensedAdminRemains(change: SetupChange): Promise<void> {
  const held = await change.tx
    .select({ licence: licences })
    .from(licences)
    .innerJoin(members, eq(members.id, licences.memberId))
    .where(and(eq(members.orgId, change.organisation.id), eq(members.role, 'admin'), isNull(members.removedAt)));
  if (!held.some(({ licence }) => isActive(change, licence))) throw lastAdministrator();
}
