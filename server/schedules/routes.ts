import { scheduleEndpoints } from '@shared/contracts/schedules';
import { localDate } from '@shared/schedule/wall-clock';
import { route } from '../http/route';
import type { Services } from '../services';
import { listByName, setupRecords } from '../setup/setup-records';
import { comingHolidays } from './holidays';

export function scheduleRoutes(services: Services) {
  const records = setupRecords(services, 'schedule', { nameOf: ({ name }) => name });

  return [
    route(scheduleEndpoints.list, async ({ actor }) =>
      listByName(actor.organisation, await records.list(services.db, actor.orgId)),
    ),
    route(scheduleEndpoints.get, ({ actor, id }) => records.get(actor, id)),
    route(scheduleEndpoints.create, ({ actor, body }) => records.create(actor, body)),
    route(scheduleEndpoints.update, ({ actor, id, body }) => records.update(actor, id, () => body)),
    route(scheduleEndpoints.remove, ({ actor, id }) => records.remove(actor, id)),
    route(scheduleEndpoints.holidays, async ({ actor: { organisation }, language }) => {
      const today = localDate(services.clock.now(), organisation.timezone);
      return { items: await comingHolidays(organisation.country, language, today), nextCursor: null };
    }),
  ];
}
