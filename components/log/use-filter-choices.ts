import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { hourText } from '@/lib/log/periods';
import { logTexts } from '@/locales/log';
import { callDirections, callOutcomes, missReasons } from '@shared/contracts/call-records';
import { id } from '@shared/contracts/fields';
import { directionIcons, outcomeLooks } from './call-look';
import type { Choice } from './choice-sheet';

export type ChoiceFilter = 'number' | 'member' | 'direction' | 'outcome' | 'group' | 'reason' | 'hour';

/** What each filter can be set to, and how a set one reads. */
export function useFilterChoices() {
  const t = useTexts(logTexts);
  const f = useFormat();
  const numbers = useResourceList('numbers').data ?? [];
  const members = useResourceList('members').data;
  const groups = useResourceList('groups').data ?? [];

  const choices: Record<ChoiceFilter, () => Choice[]> = {
    number: () =>
      numbers.map(({ id: value, label, e164 }) => ({
        value,
        label: label || f.phone(e164),
        detail: label ? f.phone(e164) : undefined,
        icon: 'tag',
      })),
    member: () => members?.map(({ id: value, name }) => ({ value, label: name })) ?? [],
    group: () => groups.map(({ id: value, name }) => ({ value, label: name, icon: 'groups' })),
    direction: () => callDirections.map((value) => ({ value, label: t(value), icon: directionIcons[value] })),
    outcome: () => callOutcomes.map((value) => ({ value, label: t(value), ...outcomeLooks[value] })),
    reason: () => missReasons.map((value) => ({ value, label: t(value), ...outcomeLooks.missed })),
    hour: () =>
      Array.from({ length: 24 }, (_, hour) => ({ value: `${hour}`, label: hourText(hour, f), icon: 'schedule' })),
  };

  function labelOf(filter: ChoiceFilter, value: string) {
    const chosen = choices[filter]().find((choice) => choice.value === value);
    if (chosen) return chosen.label;
    if (filter === 'number' && !id.safeParse(value).success) return f.phone(value);
    return t(filter === 'member' && members ? 'formerMember' : filter);
  }

  return { choices, labelOf };
}
