import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import type { CallRecord, LogFilter } from '../contracts/call-records';
import { id } from '../contracts/fields';
import { dialledDigits, readPhoneNumber } from '../phone/phone-number';
import { dateOfWallTime, wallTime } from '../schedule/wall-clock';
import { searchText } from '../search-text';
import { outcomeOf } from './call-facts';

/** Spellings, of which one must stand in a call's search text. */
type Term = string[];

function numberTerm(digits: string, country: string): Term {
  if (digits.startsWith('+')) return [readPhoneNumber(digits, country).e164 ?? digits];
  if (digits.startsWith('00')) return [digits, `+${digits.slice(2)}`];
  if (digits.startsWith('0')) return [digits, `+${getCountryCallingCode(country as CountryCode)}${digits.slice(1)}`];
  return [digits];
}

function searchTerms(search: string, country: string): Term[] {
  const digits = dialledDigits(search);
  if (/^(\+\d*|\d+)$/.test(digits)) return [numberTerm(digits, country)];
  const words = searchText(search)
    .split(/\s+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word));
  if (words.length === 0) return [[]];
  // One or two letters are taken for the start of a word. Nothing else that short can be looked up by trigrams.
  return words.map((word) => [/[\p{L}\p{N}]{3}/u.test(word) ? word : ` ${word}`]);
}

/** What a filter's number and search ask of a call, for the database and for live rows alike. */
export function textCriteria({ number, search }: LogFilter, country: string): { numberId?: string; terms: Term[] } {
  const terms = search ? searchTerms(search, country) : [];
  const numberId = id.safeParse(number).data;
  if (!number || numberId) return { numberId, terms };
  const { e164 } = readPhoneNumber(number, country);
  return { terms: [...terms, e164 ? [` ${e164} `] : []] };
}

/** The same as the database makes for `calls.searchText`. */
function searchTextOf({ callerName, handlerName, direction, fromE164, toE164 }: CallRecord) {
  const numbers = direction === 'internal' ? [] : [fromE164, toE164];
  return ` ${searchText([callerName, handlerName, ...numbers].join(' '))} `;
}

const allows = <Value>(wanted: Value | undefined, actual: Value) => wanted === undefined || wanted === actual;

/** Whether `GET /calls` with this filter would list the call. */
export function matchesLogFilter(
  call: CallRecord,
  filter: LogFilter,
  { country, timezone }: { country: string; timezone: string },
): boolean {
  const started = wallTime(Date.parse(call.startedAt), timezone);
  const day = dateOfWallTime(started);
  const { numberId, terms } = textCriteria(filter, country);
  const text = searchTextOf(call);
  return (
    call.endedAt !== null &&
    day >= (filter.from ?? day) &&
    day <= (filter.to ?? day) &&
    allows(filter.hour, new Date(started).getUTCHours()) &&
    allows(filter.direction, call.direction) &&
    allows(filter.outcome, outcomeOf(call)) &&
    allows(filter.reason, call.missReason) &&
    allows(filter.group, call.groupId) &&
    allows(numberId, call.numberId) &&
    (!filter.member || call.memberIds.includes(filter.member)) &&
    terms.every((spellings) => spellings.some((spelling) => text.includes(spelling)))
  );
}
