import { members } from '@/drizzle/schema';
import type { Usage } from '@shared/contracts/errors';
import type { Named } from '@shared/contracts/fields';
import { groupReferences, menuReferences, numberReferences, type Reference } from '@shared/routing/references';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { Refusal } from '../http/refusal';
import { numberName } from '../records/number-name';
import { loadRoutingSetup } from '../records/routing-setup';

const namesInMessage = 5;

/** As many as a refusal has room for. */
export function someNames(records: { name: string }[]): string {
  const names = [...new Set(records.map(({ name }) => name))];
  return names.slice(0, namesInMessage).join(', ') + (names.length > namesInMessage ? ', …' : '');
}

export async function usagesOf(tx: Queries, orgId: string, subjectId: string): Promise<Usage[]> {
  const { organisation, numbers, groups, menus } = await loadRoutingSetup(tx, orgId);
  const fallingBack = await tx
    .select({ id: members.id, name: members.name })
    .from(members)
    .where(
      and(
        eq(members.orgId, orgId),
        eq(members.fallbackTargetId, subjectId),
        ne(members.id, subjectId),
        isNull(members.removedAt),
      ),
    );

  const usesIn = (type: Usage['type'], { id, name }: Named, references: Reference[]): Usage[] =>
    references
      .filter((reference) => reference.id === subjectId)
      .map(({ as, digit }) => ({ type, id, name, as, digit }));

  return [
    ...usesIn('organisation', organisation, [
      { as: 'voicemail', field: 'voicemailMessageId', type: 'message', id: organisation.voicemailMessageId },
    ]),
    ...[...numbers.values()].flatMap((number) =>
      usesIn('number', { id: number.id, name: numberName(number) }, numberReferences(number)),
    ),
    ...[...menus.values()].flatMap((menu) => usesIn('menu', menu, menuReferences(menu))),
    ...[...groups.values()].flatMap((group) => usesIn('group', group, groupReferences(group))),
    ...fallingBack.map((member): Usage => ({ ...member, type: 'member', as: 'fallback' })),
  ];
}

/** Call it inside `changeSetup`, so that no new use can appear before the delete is committed. */
export async function assertUnused(tx: Queries, orgId: string, subject: Named): Promise<void> {
  const usedBy = await usagesOf(tx, orgId, subject.id);
  if (usedBy.length === 0) return;
  const users = someNames(usedBy);
  throw new Refusal(
    409,
    'in_use',
    {
      en: `“${subject.name}” cannot be deleted while it is used by: ${users}.`,
      fi: `Kohdetta ”${subject.name}” ei voi poistaa, koska se on käytössä: ${users}.`,
      sv: `”${subject.name}” kan inte tas bort. Används av: ${users}.`,
    },
    { usedBy },
  );
}
