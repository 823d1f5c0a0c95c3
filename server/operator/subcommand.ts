import { organisations } from '@/drizzle/schema';
import { or, sql } from 'drizzle-orm';
import type { Clock } from '../clock';
import type { Queries } from '../database/database';
import { changeSetup, type SetupChange } from '../setup/change-setup';

export interface Context {
  db: Queries;
  clock: Clock;
}

export interface Subcommand {
  usage: string;
  /** Resolves to what to print. */
  run(args: string[], context: Context): Promise<string>;
}

export async function changeOrganisation(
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

export async function recordChange({ organisation, audit }: SetupChange, field: string, from: unknown, to: unknown) {
  const subject = { subjectType: 'organisation', subjectId: organisation.id, subjectName: organisation.name } as const;
  await audit({ action: 'changed', ...subject, changes: [{ field, from, to }] });
}
