import { useFormat } from './use-format';
import { useNow } from './use-now';

/** The organisation's date, which also turns on a screen that is left open over midnight. */
export const useToday = () => useFormat().dayOf(useNow(60_000));
