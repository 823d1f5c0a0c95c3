import { licences, members } from '@/drizzle/schema';
import type { memberEndpoints } from '@shared/contracts/members';
import { minuteMs } from '@shared/schedule/wall-clock';
import { and, eq, lte } from 'drizzle-orm';
import { rowVersions } from '../database/row-versions';
import type { List } from '../http/kept-list';
import { listByName } from '../setup/setup-records';
import { readMembers } from './read-members';

export const memberList: List<typeof memberEndpoints.list> = {
  // Working hours and licences turn only on the minute, but a return time can pass at any moment.
  edition: (db, { id }, now) =>
    Promise.all([
      rowVersions(db, id, members, licences),
      Math.floor(now / minuteMs),
      db.$count(members, and(eq(members.orgId, id), lte(members.stateUntil, new Date(now)))),
    ]),
  read: async (db, organisation, now) => listByName(organisation, await readMembers(db, organisation, now)),
};
