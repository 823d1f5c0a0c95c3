import { groups } from '@/drizzle/schema';
import { groupEndpoints, type Group } from '@shared/contracts/groups';
import { limits } from '@shared/limits';
import { groupReferences } from '@shared/routing/references';
import { rowVersions } from '../database/row-versions';
import { keptList } from '../http/kept-list';
import { route } from '../http/route';
import { toRoutedGroup } from '../records/routing-setup';
import type { Services } from '../services';
import { listByName, setupRecords, type SetupRow } from '../setup/setup-records';
import { assertExisting, withWholeTargets } from '../setup/targets';
import { withMembers, withMembership } from './places';
import { groupFull, ownOverflow } from './refusals';

function toGroup(row: SetupRow<'group'>): Group {
  const { lastAnsweredMemberId: _lastAnswered, ...group } = toRoutedGroup(row);
  return group;
}

export function groupRoutes(services: Services) {
  const records = setupRecords(services, 'group', {
    nameOf: ({ name }) => name,
    audited: toGroup,
    async check(change, group) {
      if (group.overflowTargetId === group.id) throw ownOverflow();
      const memberIds = group.placeIds.filter((id) => !group.leftIds.includes(id));
      if (memberIds.length > limits.groupMembers) throw groupFull();
      await assertExisting(change, [
        ...memberIds.map((id) => ({ type: 'member' as const, id, field: 'memberIds' })),
        ...groupReferences(group),
      ]);
    },
  });

  return [
    keptList(services, groupEndpoints.list, {
      edition: (db, { id }) => rowVersions(db, id, groups),
      read: async (db, organisation) =>
        listByName(organisation, (await records.list(db, organisation.id)).map(toGroup)),
    }),
    route(groupEndpoints.get, ({ actor, id }) => records.get(actor, id).then(toGroup)),
    route(groupEndpoints.create, ({ actor, body: { memberIds, ...fields } }) =>
      records
        .create(actor, {
          overflowTargetType: 'message',
          overflowTargetId: actor.organisation.voicemailMessageId,
          ...withWholeTargets(fields),
          placeIds: memberIds,
          leftIds: [],
          lastAnsweredMemberId: null,
        })
        .then(toGroup),
    ),
    route(groupEndpoints.update, ({ actor, id, body: { memberIds, ...fields } }) =>
      records
        .update(actor, id, (stored) => ({
          ...withWholeTargets(fields),
          ...(memberIds && withMembers(stored, memberIds)),
        }))
        .then(toGroup),
    ),
    route(groupEndpoints.remove, ({ actor, id }) => records.remove(actor, id)),
    route(groupEndpoints.setMembership, ({ actor, id, body }) =>
      records.update(actor, id, (stored) => withMembership(stored, actor.member.id, body.joined)).then(toGroup),
    ),
  ];
}
