import { z } from 'zod';
import { endpoint } from './endpoint';
import { email, id, instant, language, line, name, orNone, typedNumber, version } from './fields';
import { presence } from './presence';
import { changesTo, resourceEndpoints } from './resource';
import { weeklyHours } from './schedules';

const role = z.enum(['agent', 'admin']);
const fallbackTargetType = z.enum(['member', 'group']).nullable();

export const member = presence.extend({
  id,
  orgId: id,
  email: z.string(),
  name: z.string(),
  mobileNumber: z.string().nullable(),
  role,
  licensed: z.boolean(),
  displayNumberId: id.nullable(),
  /** Null follows the device. */
  language: language.nullable(),
  connectOnPickup: z.boolean(),
  workingHours: weeklyHours.nullable(),
  /** Null is voicemail. */
  fallbackTargetType,
  fallbackTargetId: id.nullable(),
  version,
  updatedAt: instant,
});
export type Member = z.infer<typeof member>;

const ownFields = {
  name,
  mobileNumber: orNone(typedNumber),
  displayNumberId: id.nullable(),
  language: language.nullable(),
  connectOnPickup: z.boolean(),
  workingHours: weeklyHours.min(1).nullable(),
  fallbackTargetType,
  fallbackTargetId: id.nullable(),
};

export const memberEndpoints = {
  updateMe: endpoint({
    method: 'patch',
    path: '/members/me',
    access: 'member',
    // The push token belongs to the device that sends it, and goes when that device signs out.
    body: changesTo({ ...ownFields, deviceToken: orNone(line(200)) }),
    reply: member,
  }),
  ...resourceEndpoints({
    path: '/members',
    readers: 'member',
    item: member,
    // `licensed` takes a free licence or gives the member's back, in the same save.
    create: z.object({
      email,
      name: name.optional(),
      mobileNumber: ownFields.mobileNumber.default(null),
      role: role.default('agent'),
      licensed: z.boolean().default(false),
    }),
    update: changesTo({ ...ownFields, role, licensed: z.boolean() }),
  }),
};
