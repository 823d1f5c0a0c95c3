import { createContext } from 'react';
import type { Format } from '@/lib/format/format';
import { useProvided } from './use-provided';

export const FormatContext = createContext<Format | null>(null);

export const useFormat = () => useProvided(FormatContext);
