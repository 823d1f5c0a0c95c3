import { targetLooks } from '@/components/routing/target-looks';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { byId } from '@/lib/admin/by-id';
import { menuTexts } from '@/locales/menus';
import { targetTexts } from '@/locales/targets';
import type { Named } from '@shared/contracts/fields';
import type { MenuOption } from '@shared/contracts/menus';

export const actionLooks = {
  repeat: { icon: 'replay', tone: 'muted' },
  back: { icon: 'undo', tone: 'muted' },
} as const;

/** What a key does, as a name, an icon and a colour. */
export function useKeyLooks() {
  const t = useTexts(menuTexts);
  const kinds = useTexts(targetTexts);
  const lists = {
    member: useResourceList('members').data,
    group: useResourceList('groups').data,
    menu: useResourceList('menus').data,
    message: useResourceList('messages').data,
  };
  return ({ targetType, targetId }: MenuOption): { name: string; icon: IconName; tone: Tone } =>
    targetType === 'repeat' || targetType === 'back'
      ? { ...actionLooks[targetType], name: t(targetType) }
      : {
          ...targetLooks[targetType],
          name: byId<Named>(lists[targetType]).get(targetId ?? '')?.name ?? kinds(targetType),
        };
}
