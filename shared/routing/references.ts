import type { Usage } from '../contracts/errors';
import type { Group } from '../contracts/groups';
import type { VoiceMenu } from '../contracts/menus';
import type { CompanyNumber } from '../contracts/numbers';
import type { TargetType } from '../contracts/targets';

export type ReferenceType = TargetType | 'schedule';

/** One place where a record of the set-up points at another. */
export interface Reference extends Pick<Usage, 'as' | 'digit'> {
  type: ReferenceType;
  id: string;
  /** The dotted path of the field that holds the id. */
  field: string;
}

type Unsaved<Item> = Omit<Item, 'id' | 'orgId' | 'version'>;

const reference = (as: Usage['as'], field: string, type: ReferenceType, id: string | null): Reference[] =>
  id === null ? [] : [{ as, field, type, id }];

export const numberReferences = (number: Unsaved<CompanyNumber>): Reference[] => [
  ...reference('entry', 'entryTargetId', number.entryTargetType, number.entryTargetId),
  ...reference('schedule', 'scheduleId', 'schedule', number.scheduleId),
  ...reference('closed', 'closedTargetId', number.closedTargetType, number.closedTargetId),
  ...reference('announcement', 'announcementMessageId', 'message', number.announcementMessageId),
];

export const groupReferences = (group: Pick<Group, 'overflowTargetType' | 'overflowTargetId'>): Reference[] =>
  reference('overflow', 'overflowTargetId', group.overflowTargetType, group.overflowTargetId);

export const menuReferences = (
  menu: Omit<Unsaved<VoiceMenu>, 'greetingKeys' | 'timeoutSec' | 'maxRetries'>,
): Reference[] => [
  ...reference('greeting', 'greetingMessageId', 'message', menu.greetingMessageId),
  ...menu.options.flatMap(({ digit, targetType, targetId }, index): Reference[] =>
    targetType === 'repeat' || targetType === 'back' || targetId === null
      ? []
      : [{ as: 'key', digit, field: `options.${index}.targetId`, type: targetType, id: targetId }],
  ),
  ...reference('timeout', 'timeoutTargetId', menu.timeoutTargetType, menu.timeoutTargetId),
  ...reference('invalid', 'invalidTargetId', menu.invalidTargetType, menu.invalidTargetId),
];
