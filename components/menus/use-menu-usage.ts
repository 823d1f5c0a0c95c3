import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/use-services';
import { menuEndpoints } from '@shared/contracts/menus';

/** Null for a menu that is newer than the figures. */
export function useMenuUsage(menuId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['menus', 'usage'],
    queryFn: ({ signal }) => api.call(menuEndpoints.usage, { signal }),
    select: ({ items }) => items.find((usage) => usage.menuId === menuId) ?? null,
  });
}
