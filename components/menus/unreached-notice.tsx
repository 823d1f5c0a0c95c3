import { useRoutes } from '@/components/routing/use-routes';
import { Notice } from '@/components/ui/notice';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { reachedIds } from '@shared/routing/route-tree';

/** Draws nothing for a menu that callers can come to. */
export function UnreachedNotice({ menuId }: { menuId: string }) {
  const t = useTexts(menuTexts);
  const navigate = useNavigate();
  const { data: routes } = useRoutes();
  if (!routes || reachedIds(routes).has(menuId)) return null;
  return (
    <Notice
      tone="warning"
      icon="link-off"
      title={t('unreached')}
      message={t('unreachedHow')}
      action={{ label: t('openNumbers'), onPress: () => navigate.open('Numbers') }}
    />
  );
}
