import type { Services } from '@/lib/services';
import type { MemberStorage } from './member-storage';

export interface MemberScope extends Services {
  storage: MemberStorage;
  get<Service>(definition: MemberService<Service>): Service;
}

export type MemberService<Service> = (scope: MemberScope) => Service;

/** Something of which each sign-in has its own, made on first use. */
export const defineMemberService = <Service>(create: MemberService<Service>) => create;

export function createMemberScope(services: Services, storage: MemberStorage): MemberScope {
  const made = new Map<MemberService<unknown>, unknown>();
  const scope: MemberScope = {
    ...services,
    storage,
    get<Service>(definition: MemberService<Service>) {
      if (!made.has(definition)) made.set(definition, definition(scope));
      return made.get(definition) as Service;
    },
  };
  return scope;
}
