import { useMe } from '@/hooks/use-me';
import { isForAdministrators, type RouteName } from '@/lib/navigation/routes';
import { screens } from '../screens';

/** Those of these routes that the member may open, in order. */
export function useScreens<Name extends RouteName>(paths: Record<Name, string>) {
  const isAdmin = useMe().member.role === 'admin';
  return (Object.keys(paths) as Name[])
    .filter((name) => isAdmin || !isForAdministrators(name))
    .map((name) => ({ name, component: screens[name as RouteName] }));
}
