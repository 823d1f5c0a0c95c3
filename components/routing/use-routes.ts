import { useResourceList } from '@/hooks/use-resource';
import { byId } from '@/lib/admin/by-id';
import { asOneQuery } from '@/lib/api/as-one-query';
import type { Routes } from '@shared/routing/route-tree';

/** The four lists that say where calls go, as one query. */
export function useRoutes() {
  const numbers = useResourceList('numbers');
  const groups = useResourceList('groups');
  const menus = useResourceList('menus');
  const members = useResourceList('members');
  return asOneQuery([numbers, groups, menus, members], (): Routes => ({
    numbers: byId(numbers.data),
    groups: byId(groups.data),
    menus: byId(menus.data),
    members: byId(members.data),
  }));
}
