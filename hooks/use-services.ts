import { createContext } from 'react';
import type { Services } from '@/lib/services';
import { useProvided } from './use-provided';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useProvided(ServicesContext);
