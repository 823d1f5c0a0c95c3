import { contactEndpoints } from '@shared/contracts/contacts';
import { useDebounced } from './use-debounced';
import { usePages } from './use-pages';
import { useServices } from './use-services';

/** The shared contacts that match what has been typed. */
export function useSharedContacts(typed: string) {
  const { api } = useServices();
  const search = useDebounced(typed.trim());
  return usePages(
    ['contacts', 'pages', search],
    (cursor, signal) => api.call(contactEndpoints.list, { query: { search, cursor }, signal }),
    { persist: !search },
  );
}
