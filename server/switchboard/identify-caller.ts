import { dialledDigits, readPhoneNumber } from '@shared/phone/phone-number';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import type { Call } from '../call-flow/call';
import type { Database } from '../database/database';
import type { Arrival } from './telephony';

/** The caller in E.164, or empty when the number is withheld or is no number. */
export function readCaller({ from, to }: Arrival, dialled: { e164: string; country: string }): string {
  const digits = dialledDigits(from ?? '');
  if (/^\+[1-9]\d{7,14}$/.test(digits)) return digits;
  if (!/^[1-9]/.test(digits)) return readPhoneNumber(digits, dialled.country).e164 ?? '';
  // Bare digits may or may not begin with a country code. A trunk tends to spell both numbers the same way.
  const spellings = `+${to}` === dialled.e164 ? [`+${digits}`, digits] : [digits, `+${digits}`];
  const readings = spellings.flatMap((spelling) => readPhoneNumber(spelling, dialled.country).e164 ?? []);
  return readings.find((e164) => isValidPhoneNumber(e164)) ?? readings[0] ?? '';
}

// Only recent calls are searched, which keeps this quick for a number that has rung thousands of times unanswered.
const text = `
  select
    (select min(name) from contacts
      where id = any(array(select contact_id from contact_numbers where org_id = $1 and e164 = $2))) as "callerName",
    handled.*
  from (select) as caller left join (
    select handler_name as "handlerName", started_at as "handledAt"
    from (select * from calls where org_id = $1 and outside_e164 = $2 order by started_at desc limit 50) as recent
    where answered_at is not null and handler_name is not null
    order by started_at desc limit 1
  ) as handled on true`;

interface Found {
  callerName: string | null;
  handlerName: string | null;
  handledAt: Date;
}

/** An outside party's name in the shared contacts, and who handled them last, in one round trip. */
export async function identify(
  db: Database,
  orgId: string,
  e164: string,
): Promise<Pick<Call, 'callerName' | 'lastHandled'>> {
  const [found] = e164 ? (await db.$client.query<Found>({ name: 'identify', text, values: [orgId, e164] })).rows : [];
  return {
    callerName: found?.callerName ?? null,
    lastHandled: found?.handlerName ? { name: found.handlerName, at: found.handledAt.toISOString() } : null,
  };
}
