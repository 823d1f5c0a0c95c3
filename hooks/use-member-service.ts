import { createContext } from 'react';
import type { MemberScope, MemberService } from '@/lib/auth/member-scope';
import { useProvided } from './use-provided';

export const MemberScopeContext = createContext<MemberScope | null>(null);

export const useMemberService = <Service>(definition: MemberService<Service>) =>
  useProvided(MemberScopeContext).get(definition);
