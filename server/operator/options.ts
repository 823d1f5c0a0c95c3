import { day, email, language, name } from '@shared/contracts/fields';
import { timezone } from '@shared/contracts/organisation';
import { dialledDigits } from '@shared/phone/phone-number';
import { because, check } from '@shared/validation/field-errors';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const inEnglish = (sentence: string) => because({ en: sentence, fi: sentence, sv: sentence });

const prefix = z
  .string()
  .overwrite((typed) => dialledDigits(typed).replace(/^00/, '+'))
  .refine(
    (digits) => /^\+[1-9]\d{1,14}$/.test(digits),
    inEnglish('Give each prefix with its country code, such as +3589123.'),
  );

export const optionTypes = {
  name,
  email,
  day,
  language,
  timezone,
  country: z.string().toUpperCase().refine(isSupportedCountry, inEnglish('Give a two-letter country code such as FI.')),
  count: z.coerce.number().int().min(1).max(10_000),
  prefixes: z
    .string()
    .transform((list) => list.split(',').filter((typed) => typed.trim()))
    .pipe(z.array(prefix).min(1)),
};

/** Reads `--option value` pairs, and names every option that is wrong. */
export function readOptions<Shape extends z.ZodRawShape>(args: string[], shape: Shape) {
  const options = Object.fromEntries(Object.keys(shape).map((option) => [option, { type: 'string' as const }]));
  const result = check(z.object(shape), { ...parseArgs({ args, options }).values });
  if (!result.problems) return result.value;
  const lines = Object.entries(result.problems).map(([path, wording]) => `--${path.split('.')[0]}: ${wording.en}`);
  throw new Error(lines.join('\n'));
}
