import { groups, members, menus, messages, schedules } from '@/drizzle/schema';
import type { Wording } from '@shared/language';
import type { Reference } from '@shared/routing/references';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { invalidField } from '../http/refusals';
import type { SetupChange } from './change-setup';

const tables = { member: members, group: groups, menu: menus, message: messages, schedule: schedules };

const missing: Record<Reference['type'], Wording> = {
  member: {
    en: 'This member does not exist, or has been removed. Choose another.',
    fi: 'Jäsentä ei löydy, tai hänet on poistettu. Valitse toinen.',
    sv: 'Medlemmen finns inte eller har tagits bort. Välj en annan.',
  },
  group: {
    en: 'This group does not exist, or has been deleted. Choose another.',
    fi: 'Ryhmää ei löydy, tai se on poistettu. Valitse toinen.',
    sv: 'Gruppen finns inte eller har tagits bort. Välj en annan.',
  },
  menu: {
    en: 'This voice menu does not exist, or has been deleted. Choose another.',
    fi: 'Äänivalikkoa ei löydy, tai se on poistettu. Valitse toinen.',
    sv: 'Talmenyn finns inte eller har tagits bort. Välj en annan.',
  },
  message: {
    en: 'This voice message does not exist, or has been deleted. Choose another.',
    fi: 'Tiedotetta ei löydy, tai se on poistettu. Valitse toinen.',
    sv: 'Talmeddelandet finns inte eller har tagits bort. Välj ett annat.',
  },
  schedule: {
    en: 'This schedule does not exist, or has been deleted. Choose another.',
    fi: 'Aukioloaikoja ei löydy, tai ne on poistettu. Valitse toiset.',
    sv: 'Öppettiderna finns inte eller har tagits bort. Välj andra.',
  },
};

const halfATarget: Wording = {
  en: 'Give a target’s type and id together.',
  fi: 'Anna kohteen tyyppi ja tunniste yhdessä.',
  sv: 'Ange målets typ och id tillsammans.',
};

/** A type without its id would be paired with a default or stored id of some other type. */
export function withWholeTargets<Body extends object>(body: Body): Body {
  for (const key of Object.keys(body)) {
    const target = /^(\w+Target)(Type|Id)$/.exec(key)?.[1];
    const absent = target && [`${target}Type`, `${target}Id`].find((field) => !(field in body));
    if (absent) throw invalidField(absent, halfATarget);
  }
  return body;
}

export async function assertExisting(
  { tx, organisation }: SetupChange,
  references: Pick<Reference, 'type' | 'id' | 'field'>[],
): Promise<void> {
  for (const type of new Set(references.map((reference) => reference.type))) {
    const table = tables[type];
    const wanted = references.filter((reference) => reference.type === type);
    const ids = wanted.map(({ id }) => id);
    const notRemoved = type === 'member' ? isNull(members.removedAt) : undefined;
    const existing = await tx
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.orgId, organisation.id), inArray(table.id, ids), notRemoved));
    const absent = wanted.find(({ id }) => !existing.some((row) => row.id === id));
    if (absent) throw invalidField(absent.field, missing[type], 'unknown_target');
  }
}
