import { groups, menus, messages, numbers, organisations, schedules } from '@/drizzle/schema';
import type { CompanyNumber } from '@shared/contracts/numbers';
import type { RoutedGroup, RoutingSetup } from '@shared/routing/routing-setup';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { found } from '../http/refusals';
import { toOrganisation } from './organisation';

export function toRoutedGroup({ placeIds, leftIds, ...group }: typeof groups.$inferSelect): RoutedGroup {
  const hasJoined = (memberId: string) => !leftIds.includes(memberId);
  const upToLastAnswer = placeIds.slice(0, placeIds.indexOf(group.lastAnsweredMemberId ?? '') + 1);
  return {
    ...group,
    memberIds: placeIds.filter(hasJoined),
    // Round robin goes on from the place of one who answered and then left.
    lastAnsweredMemberId: upToLastAnswer.findLast(hasJoined) ?? null,
  };
}

export const toCompanyNumber = ({ position: _position, ...number }: typeof numbers.$inferSelect): CompanyNumber =>
  number;

const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

/** The parts agree with each other inside `changeSetup` or a repeatable-read transaction. */
export async function loadRoutingSetup(db: Queries, orgId: string): Promise<RoutingSetup> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.id, orgId));
  const numberRows = await db.select().from(numbers).where(eq(numbers.orgId, orgId)).orderBy(numbers.position);
  const groupRows = await db.select().from(groups).where(eq(groups.orgId, orgId));
  return {
    organisation: toOrganisation(found(organisation)),
    numbers: byId(numberRows.map(toCompanyNumber)),
    groups: byId(groupRows.map(toRoutedGroup)),
    menus: byId(await db.select().from(menus).where(eq(menus.orgId, orgId))),
    messages: byId(await db.select().from(messages).where(eq(messages.orgId, orgId))),
    schedules: byId(await db.select().from(schedules).where(eq(schedules.orgId, orgId))),
  };
}
