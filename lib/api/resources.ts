import { contactEndpoints } from '@shared/contracts/contacts';
import type { InputOf, OutputOf } from '@shared/contracts/endpoint';
import { groupEndpoints } from '@shared/contracts/groups';
import { memberEndpoints } from '@shared/contracts/members';
import { menuEndpoints } from '@shared/contracts/menus';
import { messageEndpoints } from '@shared/contracts/messages';
import { numberEndpoints } from '@shared/contracts/numbers';
import { scheduleEndpoints } from '@shared/contracts/schedules';

export const resources = {
  members: memberEndpoints,
  numbers: numberEndpoints,
  groups: groupEndpoints,
  schedules: scheduleEndpoints,
  messages: messageEndpoints,
  menus: menuEndpoints,
  contacts: contactEndpoints,
};

export type ResourceName = keyof typeof resources;
/** Contacts are too many for one list, and come by the page instead. */
export type ListedName = Exclude<ResourceName, 'contacts'>;
export type EndpointsOf<Name extends ResourceName> = (typeof resources)[Name];
export type ItemOf<Name extends ResourceName> = OutputOf<EndpointsOf<Name>['get'], 'reply'>;
export type BodyOf<Name extends ResourceName> =
  InputOf<EndpointsOf<Name>['create'], 'body'> | InputOf<EndpointsOf<Name>['update'], 'body'>;
