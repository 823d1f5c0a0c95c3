import type { OrganisationRow } from '@/drizzle/schema';
import type { Organisation } from '@shared/contracts/organisation';

export const toOrganisation = (row: OrganisationRow): Organisation => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
