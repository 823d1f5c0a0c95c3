import { z } from 'zod';
import { languages } from '../language';
import { limits } from '../limits';
import { because } from '../validation/field-errors';

export const id = z.uuid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date().refine(
  (value) => value >= '1970' && value < '2200',
  because({
    en: 'Give a date between 1970 and 2199.',
    fi: 'Anna päivämäärä vuosilta 1970–2199.',
    sv: 'Ange ett datum mellan 1970 och 2199.',
  }),
);
export const language = z.enum(languages);
export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

const unprintable = because({
  en: 'Remove the invisible control characters.',
  fi: 'Poista näkymättömät ohjausmerkit.',
  sv: 'Ta bort de osynliga styrtecknen.',
});

const text = (max: number, refused: RegExp) =>
  z
    .string()
    .trim()
    .normalize()
    .max(max)
    .refine((value) => !refused.test(value), unprintable);

export const line = (max: number) => text(max, /[\p{Cc}\p{Cs}]/u);
export const paragraph = (max: number) => text(max, /(?![\n\r\t])[\p{Cc}\p{Cs}]/u);
export const name = line(limits.nameLength).min(1);

/** An emptied field means the same as none. */
export const orNone = (field: z.ZodString) => field.nullable().transform((value) => value || null);

/** A phone number in any usual spelling. The server stores it in E.164. */
export const typedNumber = line(60);

/** Sent back in a PATCH, it makes the save fail with `edit_conflict` if someone else saved first. */
export const version = z.int32().min(1);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const pageQuery = {
  cursor: line(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.pageSize).default(50),
};

export const named = z.object({ id, name: z.string() });
export type Named = z.infer<typeof named>;
