import { members, type OrganisationRow } from '@/drizzle/schema';
import { and, eq, isNull } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import { barOn } from '../phone/allowed-number';
import type { SetupChange } from '../setup/change-setup';
import { someNames } from '../setup/usages';

/** A member whose mobile number became barred would go on looking Available, and never ring. */
export async function assertNoMobileBarred({ tx, organisation }: SetupChange, edited: OrganisationRow): Promise<void> {
  const bars = ['allowForeign', 'allowPremiumRate'] as const;
  if (!bars.some((allowed) => organisation[allowed] && !edited[allowed])) return;
  const all = await tx
    .select({ name: members.name, mobileNumber: members.mobileNumber })
    .from(members)
    .where(and(eq(members.orgId, organisation.id), isNull(members.removedAt)))
    .orderBy(members.name);
  const barred = all.filter(({ mobileNumber }) => mobileNumber && barOn(mobileNumber, edited));
  if (barred.length === 0) return;
  const names = someNames(barred);
  throw new Refusal(409, 'mobile_barred', {
    en: `This would bar the mobile numbers of these members: ${names}. Change or remove their numbers first.`,
    fi: `Esto koskisi näiden jäsenten matkapuhelinnumeroita: ${names}. Vaihda tai poista numerot ensin.`,
    sv: `Då skulle de här medlemmarnas mobilnummer spärras: ${names}. Ändra eller ta bort numren först.`,
  });
}
