import { createContext } from 'react';
import type { Me } from '@shared/contracts/auth';
import { useProvided } from './use-provided';

export const MeContext = createContext<Me | null>(null);

export const useMe = () => useProvided(MeContext);
