import { z } from 'zod';
import { limits } from '../limits';
import { because } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { id, name, version } from './fields';
import { changesTo, resourceEndpoints } from './resource';
import { targetType } from './targets';

export const ringStrategies = ['simultaneous', 'in_order', 'round_robin'] as const;
export const groupDefaults = { strategy: 'simultaneous', ringTimeoutSec: 20, waitSec: 0 } as const;

const fields = {
  name,
  /** In ringing order. Members who have left are not listed, but get their place back when they join again. */
  memberIds: z
    .array(id)
    .max(limits.groupMembers)
    .refine(
      (ids) => new Set(ids).size === ids.length,
      because({
        en: 'A member can be in the group only once.',
        fi: 'Jäsen voi olla ryhmässä vain kerran.',
        sv: 'En medlem kan bara vara med i gruppen en gång.',
      }),
    ),
  strategy: z.enum(ringStrategies),
  ringTimeoutSec: z.int().min(10).max(60),
  /** How long a caller may wait while the members are in calls. */
  waitSec: z.int().min(0).max(limits.groupWaitSec),
  overflowTargetType: targetType,
  overflowTargetId: id,
};

const group = z.object({ id, orgId: id, ...fields, version });
export type Group = z.infer<typeof group>;

export const groupEndpoints = {
  ...resourceEndpoints({
    path: '/groups',
    readers: 'member',
    item: group,
    create: z
      .object({
        ...fields,
        memberIds: fields.memberIds.default([]),
        strategy: fields.strategy.default(groupDefaults.strategy),
        ringTimeoutSec: fields.ringTimeoutSec.default(groupDefaults.ringTimeoutSec),
        waitSec: fields.waitSec.default(groupDefaults.waitSec),
      })
      .partial({ overflowTargetType: true, overflowTargetId: true }),
    update: changesTo(fields),
  }),
  setMembership: endpoint({
    method: 'put',
    path: '/groups/:id/membership',
    access: 'member',
    body: z.object({ joined: z.boolean() }),
    reply: group,
  }),
};
