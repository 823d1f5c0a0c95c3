import { numbers, organisations } from '@/drizzle/schema';
import { allotmentProblem } from '@shared/phone/allotment';
import { eq } from 'drizzle-orm';
import { claimPrefixes } from '../organisations/prefixes';
import type { SetupChange } from '../setup/change-setup';
import { optionTypes as types, readOptions } from './options';
import { changeOrganisation, recordChange, type Subcommand } from './subcommand';

/** `edit` gives the prefixes that the organisation has afterwards. */
const editingPrefixes = (edit: (change: SetupChange, given: string[]) => Promise<string[]>): Subcommand => ({
  usage: '--org ID_OR_NAME --number-prefixes +3589123',
  run(args, context) {
    const options = readOptions(args, { org: types.name, 'number-prefixes': types.prefixes });
    return changeOrganisation(context, options.org, async (change) => {
      const { tx, organisation } = change;
      const numberPrefixes = await edit(change, options['number-prefixes']);
      await tx.update(organisations).set({ numberPrefixes }).where(eq(organisations.id, organisation.id));
      await recordChange(change, 'numberPrefixes', organisation.numberPrefixes, numberPrefixes);
      await change.announce('organisation', organisation.id);
      return `${organisation.name} now has ${numberPrefixes.join(', ') || 'no prefixes'}.`;
    });
  },
});

export const prefixSubcommands: Record<string, Subcommand> = {
  'allot-prefixes': editingPrefixes(async ({ tx, organisation }, added) => {
    await claimPrefixes(tx, organisation.id, added);
    return [...new Set([...organisation.numberPrefixes, ...added])];
  }),

  'withdraw-prefixes': editingPrefixes(async ({ tx, organisation: { id, name, numberPrefixes } }, withdrawn) => {
    const unknown = withdrawn.find((prefix) => !numberPrefixes.includes(prefix));
    if (unknown) throw new Error(`${unknown} is not one of the prefixes of ${name}. "list" shows them.`);
    const kept = numberPrefixes.filter((prefix) => !withdrawn.includes(prefix));
    const taken = await tx.select({ e164: numbers.e164 }).from(numbers).where(eq(numbers.orgId, id));
    const stranded = taken.map(({ e164 }) => e164).filter((e164) => allotmentProblem(e164, kept));
    if (stranded.length === 0) return kept;
    throw new Error(`${name} still uses ${stranded.join(', ')}. An administrator must delete those numbers first.`);
  }),
};
