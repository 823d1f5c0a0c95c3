import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { numberName } from '@/lib/format/number-name';
import { hourText } from '@/lib/log/periods';
import { logTexts } from '@/locales/log';
import { callDirections, callOutcomes, missReasons } from '@shared/contracts/call-records';
import { id as recordId } from '@shared/contracts/fields';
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
      numbers.map(({ id, label, e164 }) => ({
        id,
        label: numberName({ label, e164 }, f),
        detail: label ? f.phone(e164) : undefined,
        icon: 'tag',
      })),
    member: () => members?.map(({ id, name }) => ({ id, label: name })) ?? [],
    group: () => groups.map(({ id, name }) => ({ id, label: name, icon: 'groups' })),
    direction: () => callDirections.map((id) => ({ id, label: t(id), icon: directionIcons[id] })),
    outcome: () => callOutcomes.map((id) => ({ id, label: t(id), ...outcomeLooks[id] })),
    reason: () => missReasons.map((id) => ({ id, label: t(id), ...outcomeLooks.missed })),
    hour: () =>
      Array.from({ length: 24 }, (_, hour) => ({ id: `${hour}`, label: hourText(hour, f), icon: 'schedule' })),
  };

  function labelOf(filter: ChoiceFilter, value: string) {
    const chosen = choices[filter]().find((choice) => choice.id === value);
    if (chosen) return chosen.label;
    if (filter === 'number' && !recordId.safeParse(value).success) return f.phone(value);
    return t(filter === 'member' && members ? 'formerMember' : filter);
  }

  return { choices, labelOf };
}
