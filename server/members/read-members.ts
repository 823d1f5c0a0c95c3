import { licences, members, type OrganisationRow } from '@/drizzle/schema';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { isLicensed } from '../records/licence';
import { toMember } from '../records/member';

/** All of the organisation's members, or the one with this id. */
export async function readMembers(db: Queries, { id: orgId, timezone }: OrganisationRow, now: number, id?: string) {
  const rows = await db
    .select({
      ...getTableColumns(members),
      licence: { suspended: licences.suspended, validUntil: licences.validUntil },
    })
    .from(members)
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(and(eq(members.orgId, orgId), isNull(members.removedAt), id ? eq(members.id, id) : undefined));
  return rows.map((row) => toMember(row, isLicensed(row.licence, timezone, now), timezone, now));
}
