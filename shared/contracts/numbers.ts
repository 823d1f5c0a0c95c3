import { z } from 'zod';
import { limits } from '../limits';
import { id, line, typedNumber, version } from './fields';
import { changesTo, resourceEndpoints } from './resource';
import { targetType } from './targets';

export const numberKinds = ['local', 'business'] as const;
export const numberDefaults = {
  kind: 'local',
  label: '',
  scheduleId: null,
  recordCalls: false,
  announcementMessageId: null,
  externalDisplayAllowed: true,
} as const;

const fields = {
  e164: typedNumber.min(1),
  kind: z.enum(numberKinds),
  label: line(limits.nameLength),
  entryTargetType: targetType.exclude(['message']),
  entryTargetId: id,
  scheduleId: id.nullable(),
  closedTargetType: targetType,
  closedTargetId: id,
  recordCalls: z.boolean(),
  announcementMessageId: id.nullable(),
  externalDisplayAllowed: z.boolean(),
};

const companyNumber = z.object({ id, orgId: id, ...fields, version });
export type CompanyNumber = z.infer<typeof companyNumber>;

export const numberEndpoints = resourceEndpoints({
  path: '/numbers',
  readers: 'member',
  item: companyNumber,
  create: z
    .object({
      ...fields,
      kind: fields.kind.default(numberDefaults.kind),
      label: fields.label.default(numberDefaults.label),
      scheduleId: fields.scheduleId.default(numberDefaults.scheduleId),
      recordCalls: fields.recordCalls.default(numberDefaults.recordCalls),
      announcementMessageId: fields.announcementMessageId.default(numberDefaults.announcementMessageId),
      externalDisplayAllowed: fields.externalDisplayAllowed.default(numberDefaults.externalDisplayAllowed),
    })
    .partial({ closedTargetType: true, closedTargetId: true }),
  update: changesTo(fields),
});
