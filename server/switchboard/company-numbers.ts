import { numbers, organisations } from '@/drizzle/schema';
import { dialledDigits, readPhoneNumber } from '@shared/phone/phone-number';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { afterGap } from '../events/bus';
import { organisationEvents } from '../events/topics';
import type { Parts } from './parts';

async function loadNumbers({ db }: Parts) {
  const rows = await db
    .select({
      id: numbers.id,
      e164: numbers.e164,
      orgId: numbers.orgId,
      country: organisations.country,
      outageNumber: organisations.outageNumber,
    })
    .from(numbers)
    .innerJoin(organisations, eq(organisations.id, numbers.orgId));
  return { byE164: new Map(rows.map((row) => [row.e164, row])), countries: new Set(rows.map((row) => row.country)) };
}

export type CompanyNumbers = ReturnType<typeof createCompanyNumbers>;

/** Every organisation's numbers, since a call names no organisation until its number is found. */
export function createCompanyNumbers(parts: Parts, changed: () => void) {
  const { bus, telephony } = parts;
  const oneAtATime = pLimit(1);
  let loaded: ReturnType<typeof loadNumbers> | undefined;

  const current = () =>
    (loaded ??= loadNumbers(parts).catch((error: unknown) => {
      loaded = undefined;
      throw error;
    }));

  function outdate() {
    loaded = undefined;
    changed();
  }

  /** Finds the number however the trunk spells it. A national spelling that fits two countries finds none. */
  async function lookUp(spelled: string) {
    const { byE164, countries } = await current();
    const international = byE164.get(dialledDigits(spelled).replace(/^(\+|00)?/, '+'));
    if (international) return international;
    const national = [...countries].flatMap((country) => {
      const number = byE164.get(readPhoneNumber(spelled, country).e164 ?? '');
      return number ?? [];
    });
    return new Set(national).size === 1 ? national[0] : undefined;
  }

  const listeners = [
    bus.listen(organisationEvents, ({ events }) => {
      if (events.some((event) => event.type === 'setup' && ['numbers', 'organisation'].includes(event.resource)))
        outdate();
    }),
    bus.listen(afterGap, outdate),
  ];

  return {
    /** What is found may just have been deleted, which the call's first step sees. What is not found does not exist. */
    find: async (spelled: string) => (await lookUp(spelled)) ?? bus.caughtUp().then(() => lookUp(spelled)),
    sendOutageNumbers: () =>
      oneAtATime(async () => {
        if (oneAtATime.pendingCount > 0) return;
        const all = [...(await current()).byE164.values()];
        await telephony.setOutageNumbers(
          new Map(all.flatMap(({ e164, outageNumber }) => (outageNumber ? [[e164, outageNumber]] : []))),
        );
      }),
    stop: () => listeners.forEach((stop) => stop()),
  };
}
