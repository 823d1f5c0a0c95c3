import { licences, members } from '@/drizzle/schema';
import { licenceEndpoints } from '@shared/contracts/licences';
import { localDate } from '@shared/schedule/wall-clock';
import { and, eq, isNull } from 'drizzle-orm';
import { rowVersions } from '../database/row-versions';
import { keptList } from '../http/kept-list';
import { found } from '../http/refusals';
import { route } from '../http/route';
import { toLicence } from '../records/licence';
import type { Services } from '../services';
import { changeSetup } from '../setup/change-setup';
import { assertLicensedAdminRemains, handOver } from './assignment';
import { licenceTaken } from './refusals';

export const licenceRoutes = (services: Services) => [
  keptList(services, licenceEndpoints.list, {
    edition: async (db, { id, timezone }, now) => [await rowVersions(db, id, licences), localDate(now, timezone)],
    async read(db, { id, timezone }, now) {
      const rows = await db
        .select()
        .from(licences)
        .where(eq(licences.orgId, id))
        .orderBy(licences.validUntil, licences.id);
      return { items: rows.map((row) => toLicence(row, timezone, now)), nextCursor: null };
    },
  }),

  route(licenceEndpoints.assign, ({ actor, id, body: { memberId } }) =>
    changeSetup(services, actor, async (change) => {
      const { tx, organisation, now } = change;
      const [row] = await tx
        .select()
        .from(licences)
        .where(and(eq(licences.orgId, actor.orgId), eq(licences.id, id)));
      const licence = found(row);
      const affectedId = memberId ?? licence.memberId;
      if (affectedId && memberId !== licence.memberId) {
        const [member] = await tx
          .select()
          .from(members)
          .where(and(eq(members.orgId, actor.orgId), eq(members.id, affectedId), isNull(members.removedAt)));
        if (member && memberId && licence.memberId) throw licenceTaken();
        await handOver(change, found(member), memberId && id);
        await assertLicensedAdminRemains(change);
      }
      return toLicence({ ...licence, memberId }, organisation.timezone, now);
    }),
  ),
];
