import { z } from 'zod';
import { limits } from '../limits';
import { because, required } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { day, id, line, listOf, name, version } from './fields';
import { changesTo, resourceEndpoints } from './resource';

/** "8.00" is read as "08:00". */
const timeOfDay = z
  .string()
  .overwrite((time) => time.trim().replace('.', ':').replace(/^\d:/, '0$&'))
  .refine(
    (time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time),
    because({
      en: 'Give a time such as 08:00.',
      fi: 'Anna kellonaika muodossa 08:00.',
      sv: 'Ange en tid, till exempel 08:00.',
    }),
  );

const openingTime = timeOfDay.refine(
  (time) => time !== '24:00',
  because({
    en: 'To open at midnight, give 00:00 on the next day.',
    fi: 'Jos avaatte keskiyöllä, anna seuraavalle päivälle aika 00:00.',
    sv: 'Ange 00:00 nästa dag för att öppna vid midnatt.',
  }),
);

/** The same time twice could mean never or all day, except that midnight to midnight is plainly all day. */
const hasLength = ({ open, close }: { open?: string; close?: string }) => !open || open !== close || open === '00:00';
const withoutLength = because(
  {
    en: 'It opens and closes at the same time.',
    fi: 'Alkamis- ja päättymisaika ovat samat.',
    sv: 'Start- och sluttiden är samma.',
  },
  ['close'],
);

/** A span that closes before it opens runs past midnight. */
const span = z.object({ open: openingTime, close: timeOfDay }).refine(hasLength, withoutLength);
export const dayHours = z.array(span);

/** Day 0 is Sunday. */
const weeklySpan = span.safeExtend({ day: z.int().min(0).max(6) });
export type WeeklySpan = z.infer<typeof weeklySpan>;
export const weeklyHours = z.array(weeklySpan).max(limits.weeklySpans);

export const exceptionDates = z
  .object({
    date: day,
    /** The last day of a range. */
    endDate: day.optional(),
    name: line(limits.nameLength).optional(),
  })
  .refine(
    ({ date, endDate = date }) => endDate >= date,
    because(
      {
        en: 'The last day cannot be before the first.',
        fi: 'Viimeinen päivä ei voi olla ennen ensimmäistä.',
        sv: 'Den sista dagen kan inte vara före den första.',
      },
      ['endDate'],
    ),
  );

const orAbsent = (time: typeof timeOfDay) =>
  time
    .nullable()
    .transform((given) => given ?? undefined)
    .optional();

/** Several for the same dates give them several spans. Where they overlap otherwise, the narrowest decides. */
const exceptionAsSent = exceptionDates
  .safeExtend({ closed: z.boolean().default(false), open: orAbsent(openingTime), close: orAbsent(timeOfDay) })
  .refine(({ closed, open }) => closed || open, because(required, ['open']))
  .refine(({ closed, close }) => closed || close, because(required, ['close']))
  .refine((exception) => exception.closed || hasLength(exception), withoutLength);
export type ScheduleException = z.infer<typeof exceptionAsSent>;
/** The app edits and sends exceptions in their stored form. Only outside clients leave parts out. */
const scheduleException = exceptionAsSent as z.ZodType<ScheduleException, ScheduleException>;

const fields = { name, weekly: weeklyHours, exceptions: z.array(scheduleException).max(limits.scheduleExceptions) };

const schedule = z.object({ id, orgId: id, ...fields, version });
export type Schedule = z.infer<typeof schedule>;

const holiday = z.object({ date: day, name: z.string() });
export type Holiday = z.infer<typeof holiday>;

export const scheduleEndpoints = {
  /** The public holidays of the organisation's country, from today to the end of next year. */
  holidays: endpoint({ method: 'get', path: '/schedules/holidays', access: 'admin', reply: listOf(holiday) }),
  ...resourceEndpoints({
    path: '/schedules',
    readers: 'member',
    item: schedule,
    create: z.object({ ...fields, exceptions: fields.exceptions.default([]) }),
    update: changesTo(fields),
  }),
};
