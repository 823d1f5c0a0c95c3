import { targetLooks } from '@/components/routing/target-looks';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { numberName } from '@/lib/format/number-name';
import { routeMapTexts } from '@/locales/route-map';
import { targetTexts } from '@/locales/targets';
import type { Routes } from '@shared/routing/route-tree';

/** The numbers and menus from which a test call can start, as a dropdown's options. */
export function useStarts(routes: Routes | undefined) {
  const map = useTexts(routeMapTexts);
  const target = useTexts(targetTexts);
  const f = useFormat();
  if (!routes) return [];
  return [
    ...Array.from(routes.numbers.values(), (number) => ({
      ...targetLooks.number,
      type: 'number' as const,
      value: number.id,
      label: numberName(number, f),
      detail: number.label ? f.phone(number.e164) : map('number'),
    })),
    ...Array.from(routes.menus.values(), ({ id, name }) => ({
      ...targetLooks.menu,
      type: 'menu' as const,
      value: id,
      label: name,
      detail: target('menu'),
    })),
  ];
}
