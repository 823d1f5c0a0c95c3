import { MenuCard } from '@/components/menus/menu-card';
import { MenuEditor } from '@/components/menus/menu-editor';
import { SetupList } from '@/components/routing/setup-list';
import { useRoutes } from '@/components/routing/use-routes';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { targetTexts } from '@/locales/targets';
import { reachedIds } from '@shared/routing/route-tree';

export default function MenusScreen() {
  const t = useTexts(menuTexts);
  const target = useTexts(targetTexts);
  const { data: routes } = useRoutes();
  const reached = routes && reachedIds(routes);
  return (
    <SetupList
      resource="menus"
      route="Menu"
      icon="dialpad"
      title={t('title')}
      addLabel={target('new_menu')}
      empty={{ title: t('emptyTitle'), message: t('emptyMessage') }}
      hint={t('hint')}
      Editor={MenuEditor}
      card={(menu) => <MenuCard menu={menu} reached={reached?.has(menu.id)} />}
    />
  );
}
