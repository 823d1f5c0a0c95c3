import { licences, members, organisations } from '@/drizzle/schema';
import type { Language } from '@shared/language';
import { and, eq, isNull } from 'drizzle-orm';
import { violates } from '../database/failures';
import { Refusal } from '../http/refusal';
import { addMember, editMember } from '../members/changes';
import { createOrganisation } from '../organisations/create-organisation';
import { isLicensed } from '../records/licence';
import type { SetupChange } from '../setup/change-setup';
import { ifPassed } from './licence-subcommands';
import { optionTypes as types, readOptions } from './options';
import { changeOrganisation, type Subcommand } from './subcommand';

const countryLanguages: Partial<Record<string, Language>> = { FI: 'fi', SE: 'sv', AX: 'sv' };

async function appointAdmin(change: SetupChange, email: string) {
  const [member] = await change.tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.orgId, change.organisation.id), eq(members.email, email), isNull(members.removedAt)));
  const asAdmin = { role: 'admin', licensed: true } as const;
  await (member
    ? editMember(change, member.id, asAdmin)
    : addMember(change, { ...asAdmin, email, mobileNumber: null }));
}

export const organisationSubcommands: Record<string, Subcommand> = {
  create: {
    usage:
      '--name NAME --country FI --timezone Europe/Helsinki --admin-email EMAIL --admin-name NAME --number-prefixes +3589123,+35820456 --licences 10 --valid-until 2030-12-31 [--language en|fi|sv]',
    async run(args, { db, clock }) {
      const options = readOptions(args, {
        name: types.name,
        country: types.country,
        timezone: types.timezone,
        language: types.language.optional(),
        'admin-email': types.email,
        'admin-name': types.name,
        'number-prefixes': types.prefixes,
        licences: types.count,
        'valid-until': types.day,
      });
      const { name, country, timezone, 'admin-email': adminEmail, 'valid-until': validUntil } = options;
      const { orgId } = await createOrganisation(db, clock.now(), {
        name,
        country,
        timezone,
        adminEmail,
        validUntil,
        language: options.language ?? countryLanguages[country] ?? 'en',
        adminName: options['admin-name'],
        numberPrefixes: options['number-prefixes'],
        licences: options.licences,
      }).catch((error: unknown) => {
        throw violates(error, 'members_email')
          ? new Error(`${adminEmail} is already a member of an organisation.`)
          : error;
      });
      return `Created ${name} (${orgId}). ${adminEmail} can sign in as its administrator.${ifPassed(validUntil, timezone, clock.now())}`;
    },
  },

  list: {
    usage: '',
    async run(args, { db, clock }) {
      readOptions(args, {});
      const allLicences = await db.select().from(licences);
      const lines = (await db.select().from(organisations).orderBy(organisations.name)).map(
        ({ id, name, timezone, numberPrefixes }) => {
          const active = allLicences.filter(
            (licence) => licence.orgId === id && isLicensed(licence, timezone, clock.now()),
          );
          const inUse = active.filter((licence) => licence.memberId).length;
          const [firstEnd] = active.map((licence) => licence.validUntil).sort();
          const ending = firstEnd ? `, first ending ${firstEnd}` : '';
          return `${name}\n  id        ${id}\n  prefixes  ${numberPrefixes.join(', ')}\n  licences  ${active.length} active, ${inUse} in use${ending}`;
        },
      );
      return lines.join('\n') || 'There are no organisations yet.';
    },
  },

  'appoint-admin': {
    usage: '--org ID_OR_NAME --admin-email EMAIL',
    run(args, context) {
      const { org, 'admin-email': email } = readOptions(args, { org: types.name, 'admin-email': types.email });
      return changeOrganisation(context, org, async (change) => {
        const { name } = change.organisation;
        await appointAdmin(change, email).catch((error: unknown) => {
          const needsLicence = error instanceof Refusal && error.code === 'no_free_licence';
          throw needsLicence ? new Error(`${name} has no free licence for ${email}. "add-licences" adds one.`) : error;
        });
        return `${email} can sign in as an administrator of ${name}.`;
      });
    },
  },
};
