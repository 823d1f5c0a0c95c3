import { z } from 'zod';
import { because } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { id, instant, language, line, listOf, name, orNone, typedNumber, version } from './fields';
import { changesTo } from './resource';

function isTimezone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timezone = line(60).refine(
  isTimezone,
  because({
    en: 'Give a timezone such as Europe/Helsinki.',
    fi: 'Anna aikavyöhyke, esimerkiksi Europe/Helsinki.',
    sv: 'Ange en tidszon, till exempel Europe/Helsinki.',
  }),
);

const handsetShows = z.enum(['company_number', 'caller_number']);

export const organisation = z.object({
  id,
  name: z.string(),
  country: z.string(),
  timezone: z.string(),
  /** Of the standard prompts. */
  language,
  /** What the operator allotted: every number of the organisation starts with one of these. */
  numberPrefixes: z.array(z.string()),
  allowPremiumRate: z.boolean(),
  allowForeign: z.boolean(),
  handsetShows,
  recordingRetentionDays: z.int().nullable(),
  outageNumber: z.string().nullable(),
  /** The standard voicemail message, where a call ends up when nothing else takes it. */
  voicemailMessageId: id,
  version,
  createdAt: instant,
});
export type Organisation = z.infer<typeof organisation>;

export const organisationEndpoints = {
  /** A phone's JavaScript engine cannot list them. */
  timezones: endpoint({ method: 'get', path: '/timezones', access: 'admin', reply: listOf(z.string()) }),
  update: endpoint({
    method: 'patch',
    path: '/organisation',
    access: 'admin',
    body: changesTo({
      name,
      timezone,
      language,
      allowPremiumRate: z.boolean(),
      allowForeign: z.boolean(),
      handsetShows,
      recordingRetentionDays: z.int().min(1).max(3650).nullable(),
      outageNumber: orNone(typedNumber),
    }),
    reply: organisation,
  }),
};
