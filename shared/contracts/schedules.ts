import { z } from 'zod';
import { limits } from '../limits';
import { because } from '../validation/field-errors';
import { day, id, line, name, version } from './fields';
import { changesTo, resourceEndpoints } from './resource';

const timeOfDay = z.string().refine(
  (time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time),
  because({
    en: 'Give a time such as 08:00.',
    fi: 'Anna kellonaika muodossa 08:00.',
    sv: 'Ange en tid, till exempel 08:00.',
  }),
);

/** Day 0 is Sunday. A span that closes before it opens runs past midnight. */
const weeklySpan = z.object({ day: z.int().min(0).max(6), open: timeOfDay, close: timeOfDay });
export type WeeklySpan = z.infer<typeof weeklySpan>;
export const weeklyHours = z.array(weeklySpan).max(limits.weeklySpans);

const exception = z.object({
  date: day,
  /** The last day of a range. */
  endDate: day.optional(),
  closed: z.boolean(),
  open: timeOfDay.optional(),
  close: timeOfDay.optional(),
  name: line(limits.nameLength).optional(),
});
export type ScheduleException = z.infer<typeof exception>;

const fields = { name, weekly: weeklyHours, exceptions: z.array(exception).max(limits.scheduleExceptions) };

const schedule = z.object({ id, orgId: id, ...fields, version });
export type Schedule = z.infer<typeof schedule>;

export const scheduleEndpoints = resourceEndpoints({
  path: '/schedules',
  readers: 'member',
  item: schedule,
  create: z.object({ ...fields, exceptions: fields.exceptions.default([]) }),
  update: changesTo(fields),
});
