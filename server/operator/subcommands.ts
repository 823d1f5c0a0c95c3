import { licences, members, organisations } from '@/drizzle/schema';
import type { Language } from '@shared/language';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Clock } from '../clock';
import type { Queries } from '../database/database';
import { violates } from '../database/failures';
import { createOrganisation } from '../organisations/create-organisation';
import { claimPrefixes } from '../organisations/prefixes';
import { isLicensed, licenceEnd } from '../records/licence';
import { changeSetup, type SetupChange } from '../setup/change-setup';
import { optionTypes as types, readOptions } from './options';

interface Context {
  db: Queries;
  clock: Clock;
}

interface Subcommand {
  usage: string;
  /** Resolves to what to print. */
  run(args: string[], context: Context): Promise<string>;
}

const countryLanguages: Partial<Record<string, Language>> = { FI: 'fi', SE: 'sv', AX: 'sv' };

async function changeOrganisation(
  context: Context,
  idOrName: string,
  change: (change: SetupChange) => Promise<string>,
) {
  const [match, another] = await context.db
    .select({ id: organisations.id })
    .from(organisations)
    .where(
      or(sql`${organisations.id}::text = lower(${idOrName})`, sql`lower(${organisations.name}) = lower(${idOrName})`),
    );
  if (!match) throw new Error(`No organisation has the id or name "${idOrName}". "list" shows them all.`);
  if (another) throw new Error(`Several organisations are called "${idOrName}". Give the id that "list" shows.`);
  return changeSetup(context, { orgId: match.id, member: null }, change);
}

async function recordChange({ organisation, audit }: SetupChange, field: string, from: unknown, to: unknown) {
  const subject = { subjectType: 'organisation', subjectId: organisation.id, subjectName: organisation.name } as const;
  await audit({ action: 'changed', ...subject, changes: [{ field, from, to }] });
}

/** A past day is a way to end licences, but more often a mistyped year. */
const ifPassed = (validUntil: string, timezone: string, now: number) =>
  now < licenceEnd({ validUntil }, timezone)
    ? ''
    : `\nWarning: ${validUntil} has passed, so these licences have expired and let nobody in. "renew-licences" sets another day.`;

const licenceChoice = { org: types.name, member: types.email.optional() };

function changeLicences(
  context: Context,
  { org, member }: { org: string; member?: string },
  edit: { validUntil: string } | { suspended: boolean },
  done: string,
) {
  return changeOrganisation(context, org, async (change) => {
    const { tx, organisation, announce } = change;
    const heldBy = (email: string) =>
      inArray(
        licences.memberId,
        tx
          .select({ id: members.id })
          .from(members)
          .where(and(eq(members.email, email), isNull(members.removedAt))),
      );
    const { rowCount } = await tx
      .update(licences)
      .set(edit)
      .where(and(eq(licences.orgId, organisation.id), member ? heldBy(member) : undefined));
    if (!rowCount) throw new Error(`${member} holds no licence of ${organisation.name}.`);
    for (const [field, to] of Object.entries(edit)) await recordChange(change, field, null, to);
    await announce('licences', null);
    await announce('members', null);
    const warning = 'validUntil' in edit ? ifPassed(edit.validUntil, organisation.timezone, change.now) : '';
    return `${done} ${rowCount} of the licences of ${organisation.name}.${warning}`;
  });
}

export const subcommands: Partial<Record<string, Subcommand>> = {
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

  'allot-prefixes': {
    usage: '--org ID_OR_NAME --number-prefixes +3589123',
    run(args, context) {
      const options = readOptions(args, { org: types.name, 'number-prefixes': types.prefixes });
      return changeOrganisation(context, options.org, async (change) => {
        const { tx, organisation } = change;
        const numberPrefixes = [...new Set([...organisation.numberPrefixes, ...options['number-prefixes']])];
        await claimPrefixes(tx, organisation.id, options['number-prefixes']);
        await tx.update(organisations).set({ numberPrefixes }).where(eq(organisations.id, organisation.id));
        await recordChange(change, 'numberPrefixes', organisation.numberPrefixes, numberPrefixes);
        await change.announce('organisation', organisation.id);
        return `${organisation.name} now has ${numberPrefixes.join(', ')}.`;
      });
    },
  },

  'add-licences': {
    usage: '--org ID_OR_NAME --licences 5 --valid-until 2030-12-31',
    run(args, context) {
      const options = readOptions(args, { org: types.name, licences: types.count, 'valid-until': types.day });
      return changeOrganisation(context, options.org, async (change) => {
        const { tx, organisation } = change;
        const before = await tx.$count(licences, eq(licences.orgId, organisation.id));
        const licence = { orgId: organisation.id, validUntil: options['valid-until'] };
        await tx.insert(licences).values(Array.from({ length: options.licences }, () => licence));
        await recordChange(change, 'licences', before, before + options.licences);
        await change.announce('licences', null);
        return `${organisation.name} now has ${before + options.licences} licences.${ifPassed(licence.validUntil, organisation.timezone, change.now)}`;
      });
    },
  },

  'renew-licences': {
    usage: '--org ID_OR_NAME --valid-until 2031-12-31 [--member EMAIL]',
    run(args, context) {
      const options = readOptions(args, { ...licenceChoice, 'valid-until': types.day });
      return changeLicences(context, options, { validUntil: options['valid-until'] }, 'Renewed');
    },
  },

  'suspend-licences': {
    usage: '--org ID_OR_NAME [--member EMAIL]',
    run: (args, context) => changeLicences(context, readOptions(args, licenceChoice), { suspended: true }, 'Suspended'),
  },

  'resume-licences': {
    usage: '--org ID_OR_NAME [--member EMAIL]',
    run: (args, context) => changeLicences(context, readOptions(args, licenceChoice), { suspended: false }, 'Resumed'),
  },
};
