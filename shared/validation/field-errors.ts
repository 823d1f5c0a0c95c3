import type { z } from 'zod';
import type { Language, Wording } from '../language';

/** Options for a zod refinement that explain it in every language. */
export const because = (wording: Wording, path: PropertyKey[] = []) => ({ params: { wording }, path });

export const required: Wording = { en: 'This is required.', fi: 'Pakollinen tieto.', sv: 'Obligatorisk uppgift.' };
const notValid: Wording = { en: 'This is not valid.', fi: 'Tämä arvo ei kelpaa.', sv: 'Värdet är ogiltigt.' };

const formats: Partial<Record<string, Wording>> = {
  email: {
    en: 'Give an e-mail address such as name@company.com.',
    fi: 'Anna sähköpostiosoite, esimerkiksi nimi@yritys.fi.',
    sv: 'Ange en e-postadress, till exempel namn@foretag.fi.',
  },
  uuid: { en: 'Choose one from the list.', fi: 'Valitse luettelosta.', sv: 'Välj i listan.' },
  date: {
    en: 'Give a real date as year-month-day, such as 2030-12-31.',
    fi: 'Anna kelvollinen päivämäärä muodossa vuosi-kuukausi-päivä, esimerkiksi 2030-12-31.',
    sv: 'Ange ett giltigt datum som år-månad-dag, till exempel 2030-12-31.',
  },
  datetime: {
    en: 'Give a time with its timezone, such as 2030-12-31T08:00:00Z.',
    fi: 'Anna aika aikavyöhykkeineen, esimerkiksi 2030-12-31T08:00:00Z.',
    sv: 'Ange en tid med tidszon, till exempel 2030-12-31T08:00:00Z.',
  },
};

function tooBig({ origin, maximum: most }: z.core.$ZodIssueTooBig): Wording {
  return origin === 'string'
    ? { en: `Use at most ${most} characters.`, fi: `Enintään ${most} merkkiä.`, sv: `Använd högst ${most} tecken.` }
    : { en: `The most allowed is ${most}.`, fi: `Enimmäismäärä on ${most}.`, sv: `Högst ${most} tillåts.` };
}

function tooSmall({ origin, minimum: least }: z.core.$ZodIssueTooSmall): Wording {
  return origin === 'string' || origin === 'array'
    ? required
    : { en: `The least allowed is ${least}.`, fi: `Vähimmäismäärä on ${least}.`, sv: `Minst ${least} krävs.` };
}

function explain(issue: z.core.$ZodIssue): Wording {
  if (issue.code === 'custom') return (issue.params?.wording as Wording | undefined) ?? notValid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  switch (issue.code) {
    case 'too_big':
      return tooBig(issue);
    case 'too_small':
      return tooSmall(issue);
    case 'invalid_format':
      return formats[issue.format] ?? notValid;
    case 'invalid_value': {
      const values = issue.values.join(', ');
      return { en: `Choose one of: ${values}.`, fi: `Valitse jokin näistä: ${values}.`, sv: `Välj ett av: ${values}.` };
    }
    default:
      return notValid;
  }
}

/** The first problem of each field, by dotted path. */
export type FieldProblems = Record<string, Wording>;

export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { value: z.output<Schema>; problems?: undefined } | { problems: FieldProblems } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) problems[issue.path.join('.') || 'body'] ??= explain(issue);
  return { problems };
}

export const fieldErrors = (problems: FieldProblems, language: Language): Record<string, string> =>
  Object.fromEntries(Object.entries(problems).map(([field, wording]) => [field, wording[language]]));
