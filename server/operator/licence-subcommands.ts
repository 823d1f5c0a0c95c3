import { licences, members } from '@/drizzle/schema';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { licenceEnd } from '../records/licence';
import { optionTypes as types, readOptions } from './options';
import { changeOrganisation, recordChange, type Context, type Subcommand } from './subcommand';

/** A past day is a way to end licences, but more often a mistyped year. */
export const ifPassed = (validUntil: string, timezone: string, now: number) =>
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

export const licenceSubcommands: Record<string, Subcommand> = {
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
