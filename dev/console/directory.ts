import { contacts, licences, members, organisations, signIns } from '@/drizzle/schema';
import type { CompanyNumber } from '@shared/contracts/numbers';
import type { RoutingSetup } from '@shared/routing/routing-setup';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { isLicensed } from '../../server/records/licence';
import { toPresence } from '../../server/records/member';
import { loadRoutingSetup } from '../../server/records/routing-setup';
import type { Services } from '../../server/services';
import type { OrganisationView } from './protocol';

const suggestedContacts = 100;

function describeNumber({ e164, label, scheduleId, recordCalls }: CompanyNumber, setup: RoutingSetup) {
  const hours = setup.schedules.get(scheduleId ?? '')?.name ?? 'Always open';
  return { e164, label, about: recordCalls ? `${hours}, recorded` : hours };
}

async function describeOrganisation(
  { db, clock }: Services,
  setup: RoutingSetup,
  inBrowser: Set<string>,
): Promise<OrganisationView> {
  const { id, name, country, timezone } = setup.organisation;
  const memberRows = await db
    .select()
    .from(members)
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(and(eq(members.orgId, id), isNull(members.removedAt)))
    .orderBy(desc(members.role), members.name);
  const contactRows = await db
    .select()
    .from(contacts)
    .where(eq(contacts.orgId, id))
    .orderBy(contacts.searchText)
    .limit(suggestedContacts);
  return {
    ...{ id, name, country, timezone },
    numbers: [...setup.numbers.values()].map((number) => describeNumber(number, setup)),
    contacts: contactRows.flatMap((contact) => contact.numbers.map((e164) => ({ name: contact.name, e164 }))),
    members: memberRows.map(({ members: member, licences: licence }) => ({
      ...{ id: member.id, name: member.name, email: member.email, mobileNumber: member.mobileNumber },
      state: isLicensed(licence, timezone, clock.now())
        ? toPresence(member, timezone, clock.now()).state
        : 'unlicensed',
      groups: [...setup.groups.values()]
        .flatMap((group) => (group.memberIds.includes(member.id) ? group.name : []))
        .sort(),
      signedIn: inBrowser.has(member.email),
    })),
  };
}

/** The names behind the numbers, files and device tokens that the stand-ins deal in. */
export async function loadDirectory(services: Services) {
  const { db } = services;
  const devices = await db.select().from(signIns);
  const inBrowser = new Set(devices.flatMap(({ email, deviceToken }) => (deviceToken ? [] : email)));
  const rows = await db.select().from(organisations).orderBy(organisations.createdAt, organisations.name);
  const setups = await Promise.all(rows.map(({ id }) => loadRoutingSetup(db, id)));
  const views = await Promise.all(setups.map((setup) => describeOrganisation(services, setup, inBrowser)));
  return {
    organisations: views,
    messageIn: (file: string) =>
      setups.flatMap(({ messages }) => [...messages.values()]).find(({ audioFile }) => audioFile === file),
    ownerOf(token: string): string {
      const email = devices.find(({ deviceToken }) => deviceToken === token)?.email;
      return (
        views.flatMap((view) => view.members).find((member) => member.email === email)?.name ?? 'A signed-out phone'
      );
    },
  };
}

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
