import { meKey } from '@/lib/auth/me';
import type { Services } from '@/lib/services';
import { byName } from '@shared/by-name';
import type { Me } from '@shared/contracts/auth';
import type { SetupResource } from '@shared/contracts/events';
import { isNotFound } from '@/lib/api/api-error';
import { refetch } from '@/lib/api/query-cache';
import { listKey } from '@/lib/api/resource-keys';
import { resources, type EndpointsOf, type ItemOf, type ListedName } from '@/lib/api/resources';

type Item = ItemOf<ListedName>;

const isListed = (resource: SetupResource): resource is ListedName => resource in resources && resource !== 'contacts';

/** Carries each change of the set-up into the cache, until the returned function is called. */
export function followSetup({ api, link, queryClient }: Pick<Services, 'api' | 'link' | 'queryClient'>) {
  const fetches = new Map<string, AbortController>();
  const me = () => queryClient.getQueryData<Me>(meKey);

  /** Keeps the server's order: by name, and numbers as they were added. */
  function withRecord(items: Item[], record: Item) {
    const others = items.filter(({ id }) => id !== record.id);
    const compare = byName(me()?.organisation.language ?? 'en');
    const place =
      'name' in record
        ? others.findIndex((other) => 'name' in other && compare(other, record) > 0)
        : items.findIndex(({ id }) => id === record.id);
    others.splice(place < 0 ? others.length : place, 0, record);
    return others;
  }

  /** A list that is on its way, has failed or is off the screen may lack more than one record. */
  function isUpToDate(name: ListedName) {
    const list = queryClient.getQueryCache().find({ queryKey: listKey(name), type: 'active', fetchStatus: 'idle' });
    return list?.state.status === 'success' && !list.state.isInvalidated;
  }

  async function fetchIntoList(name: ListedName, id: string) {
    const endpoints: EndpointsOf<ListedName> = resources[name];
    const own = new AbortController();
    fetches.set(id, own);
    const found = await api
      .call(endpoints.get, { id, signal: own.signal })
      .catch((error: unknown) => (isNotFound(error) ? 'deleted' : 'unknown'));
    if (own.signal.aborted) return;
    fetches.delete(id);
    if (found === 'unknown' || !isUpToDate(name)) return refetch(queryClient, listKey(name));
    queryClient.setQueryData<Item[]>(listKey(name), (items = []) =>
      found === 'deleted' ? items.filter((item) => item.id !== id) : withRecord(items, found),
    );
  }

  return link.subscribe('setup', ({ resource, id }) => {
    if (id) fetches.get(id)?.abort();
    if (id && isListed(resource) && isUpToDate(resource)) {
      void fetchIntoList(resource, id);
      void refetch(queryClient, [resource], { except: listKey(resource) });
    } else {
      void refetch(queryClient, [resource]);
    }
    const aboutMe = resource === 'members' && (id === null || id === me()?.member.id);
    if (aboutMe || resource === 'organisation' || resource === 'licences') void refetch(queryClient, meKey);
  });
}
