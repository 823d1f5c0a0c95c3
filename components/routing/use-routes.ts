import { useResourceList } from '@/hooks/use-resource';
import { byId } from '@/lib/admin/by-id';
import type { Routes } from '@shared/routing/route-tree';

/** The four lists that say where calls go, as one query. */
export function useRoutes() {
  const numbers = useResourceList('numbers');
  const groups = useResourceList('groups');
  const menus = useResourceList('menus');
  const members = useResourceList('members');
  const queries = [numbers, groups, menus, members];
  const data: Routes | undefined = queries.every((query) => query.data)
    ? { numbers: byId(numbers.data), groups: byId(groups.data), menus: byId(menus.data), members: byId(members.data) }
    : undefined;
  return {
    data,
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
