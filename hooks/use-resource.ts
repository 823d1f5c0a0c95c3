import { useQuery } from '@tanstack/react-query';
import { itemKey, listKey } from '@/lib/api/resource-keys';
import {
  resources,
  type BodyOf,
  type EndpointsOf,
  type ItemOf,
  type ListedName,
  type ResourceName,
} from '@/lib/api/resources';
import { newId } from '@/lib/navigation/routes';
import { useServices } from './use-services';

type AnyItem = ItemOf<ResourceName>;

const endpointsOf = (name: ResourceName): EndpointsOf<ResourceName> => resources[name];

/** Every record of the kind. */
export function useResourceList<Name extends ListedName>(name: Name, { enabled = true } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: listKey(name),
    queryFn: async ({ signal }) => (await api.call(endpointsOf(name).list, { signal })).items as ItemOf<Name>[],
    enabled,
    // The socket keeps every list up to date, but a message's link to its audio runs out.
    ...(name !== 'messages' && { staleTime: Infinity }),
  });
}

/** One record, shown from the list while it loads. Null for a record that is yet to be made. */
export function useResource<Name extends ResourceName>(name: Name, id: string = newId) {
  const { api, queryClient } = useServices();
  const listed = () => queryClient.getQueryData<AnyItem[]>(listKey(name))?.find((item) => item.id === id);
  return useQuery<ItemOf<Name> | null>({
    queryKey: itemKey(name, id),
    queryFn: async ({ signal }) =>
      id === newId ? null : ((await api.call(endpointsOf(name).get, { id, signal })) as ItemOf<Name>),
    initialData: () => (id === newId ? null : (listed() as ItemOf<Name> | undefined)),
    staleTime: 0,
    meta: { persist: false },
  });
}

/** Creates the record, or changes the one with this id. The lists show it as soon as the promise settles. */
export function useSaveResource<Name extends ResourceName>(name: Name, id: string = newId) {
  const { api, queryClient } = useServices();
  return async (body: BodyOf<Name>) => {
    const { create, update } = endpointsOf(name);
    const request = { body: body as never };
    const saved: AnyItem = await (id === newId ? api.call(create, request) : api.call(update, { ...request, id }));
    queryClient.setQueryData(itemKey(name, saved.id), saved);
    queryClient.setQueryData<AnyItem[]>(listKey(name), (items) =>
      items?.some((item) => item.id === saved.id)
        ? items.map((item) => (item.id === saved.id ? saved : item))
        : items && [...items, saved],
    );
    void queryClient.invalidateQueries({ queryKey: [name] });
    return saved as ItemOf<Name>;
  };
}
