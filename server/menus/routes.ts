import { menus } from '@/drizzle/schema';
import { menuEndpoints } from '@shared/contracts/menus';
import { findMenuCycle } from '@shared/routing/menu-cycle';
import { menuReferences } from '@shared/routing/references';
import { required } from '@shared/validation/field-errors';
import { eq } from 'drizzle-orm';
import { rowVersions } from '../database/row-versions';
import { keptList } from '../http/kept-list';
import { invalidField } from '../http/refusals';
import { route } from '../http/route';
import type { MessageAudio } from '../messages/message-audio';
import type { Services } from '../services';
import { changeSetup } from '../setup/change-setup';
import { listByName, setupRecords } from '../setup/setup-records';
import { assertExisting, withWholeTargets } from '../setup/targets';
import { greetingSpeaker } from './greeting-words';
import { menuUsage } from './usage';

export function menuRoutes(services: Services, audioMaker: MessageAudio) {
  const speakGreeting = greetingSpeaker(services, audioMaker);
  const records = setupRecords(services, 'menu', {
    nameOf: ({ name }) => name,
    audited: ({ greetingKeys: _greetingKeys, ...menu }) => menu,
    async check(change, menu, stored) {
      await assertExisting(change, menuReferences(menu));
      // Nothing leads to a new menu yet, so it cannot close a cycle.
      if (!stored) return;
      const cycle = findMenuCycle(menu, await change.tx.select().from(menus).where(eq(menus.orgId, stored.orgId)));
      if (cycle) throw invalidField(cycle.field, cycle.wording, 'menu_cycle');
    },
  });

  return [
    keptList(services, menuEndpoints.list, {
      edition: (db, { id }) => rowVersions(db, id, menus),
      read: async (db, organisation) => listByName(organisation, await records.list(db, organisation.id)),
    }),
    route(menuEndpoints.get, ({ actor, id }) => records.get(actor, id)),
    route(menuEndpoints.create, async ({ actor, body: { greeting, ...menu } }) => {
      const saveGreeting = greeting && (await speakGreeting(actor, greeting));
      return changeSetup(services, actor, async (change) => {
        const greetingMessageId = (await saveGreeting?.(change, menu.name))?.id ?? menu.greetingMessageId;
        if (!greetingMessageId) throw invalidField('greetingMessageId', required);
        return records.createIn(change, {
          timeoutTargetType: 'message',
          timeoutTargetId: actor.organisation.voicemailMessageId,
          invalidTargetType: 'message',
          invalidTargetId: actor.organisation.voicemailMessageId,
          ...withWholeTargets(menu),
          greetingMessageId,
        });
      });
    }),
    route(menuEndpoints.update, async ({ actor, id, body: { greeting, ...edit } }) => {
      const saveGreeting = greeting && (await speakGreeting(actor, greeting));
      return records.update(actor, id, async (stored, change) => {
        const message = await saveGreeting?.(change, edit.name ?? stored.name);
        return withWholeTargets(message ? { ...edit, greetingMessageId: message.id } : edit);
      });
    }),
    route(menuEndpoints.remove, ({ actor, id }) => records.remove(actor, id)),
    route(menuEndpoints.usage, async ({ actor }) => ({
      items: await menuUsage(services.db, actor.orgId, services.clock.now()),
      nextCursor: null,
    })),
  ];
}
