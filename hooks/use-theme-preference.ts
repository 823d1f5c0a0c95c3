import { useStore } from 'zustand';
import type { ThemePreference } from '@/lib/preferences/preferences';
import { useServices } from './use-services';

export function useThemePreference() {
  const { preferences } = useServices();
  const choose = (theme: ThemePreference) => preferences.setState({ theme });
  return [useStore(preferences, (state) => state.theme), choose] as const;
}
