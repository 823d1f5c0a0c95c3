import { memo, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { useToday } from '@/hooks/use-today';
import { useWide } from '@/hooks/use-wide';
import { periodText, presetOf } from '@/lib/log/periods';
import { logTexts, periodTexts } from '@/locales/log';
import type { LogFilter } from '@shared/contracts/call-records';
import { ChoiceSheet } from './choice-sheet';
import { PeriodSheet } from './period-sheet';
import { useFilterChoices, type ChoiceFilter } from './use-filter-choices';

type Name = ChoiceFilter | 'dates';

/** Those without an icon come from a report's figures, and show only while they are set. */
const filters: { name: Name; icon?: IconName }[] = [
  { name: 'dates', icon: 'calendar-today' },
  { name: 'outcome', icon: 'call-missed' },
  { name: 'member', icon: 'person' },
  { name: 'direction', icon: 'swap-vert' },
  { name: 'number', icon: 'tag' },
  { name: 'group' },
  { name: 'reason' },
  { name: 'hour' },
];

interface Props {
  filter: LogFilter;
  onChange: (change: Partial<Record<keyof LogFilter, string>>) => unknown;
}

const Chips = memo(function Chips({ filter, onChange, onOpen }: Props & { onOpen: (name: Name) => void }) {
  const t = useTexts(logTexts);
  const periods = useTexts(periodTexts);
  const f = useFormat();
  const today = useToday();
  // Without icons the five fit on one line beside the detail.
  const wide = useWide();
  const { labelOf } = useFilterChoices();

  function settingOf(name: Name) {
    if (name !== 'dates') return filter[name] === undefined ? '' : labelOf(name, `${filter[name]}`);
    const preset = presetOf(filter, today);
    return preset ? periods(preset) : periodText(filter, f);
  }

  const chips = filters.map((each) => ({ ...each, setting: settingOf(each.name) }));
  const set = chips.filter(({ setting }) => setting);
  const unset = chips.filter(({ setting, icon }) => icon && !setting);
  const clear = (name: Name) => onChange(name === 'dates' ? { from: undefined, to: undefined } : { [name]: undefined });

  return (
    <>
      <ChipRow scroll className="px-4">
        {unset.map(({ name, icon }) => (
          <Chip key={name} label={t(name)} icon={wide ? undefined : icon} onPress={() => onOpen(name)} />
        ))}
      </ChipRow>
      {/* These wrap, since a filter that is out of sight would make the log look incomplete. */}
      <ChipRow className="px-4">
        {set.map(({ name, setting }) => (
          <Chip key={name} selected label={setting} onPress={() => onOpen(name)} onRemove={() => clear(name)} />
        ))}
      </ChipRow>
    </>
  );
});

export function FilterChips({ filter, onChange }: Props) {
  const t = useTexts(logTexts);
  const { choices } = useFilterChoices();
  const [open, setOpen] = useState<Name | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Chips filter={filter} onChange={onChange} onOpen={setOpen} />
      {open === 'dates' && <PeriodSheet purpose="log" period={filter} onChoose={onChange} onClose={close} />}
      {open && open !== 'dates' && (
        <ChoiceSheet
          title={t(open)}
          choices={choices[open]()}
          value={filter[open]?.toString()}
          onChoose={(value) => onChange({ [open]: value })}
          onClose={close}
        />
      )}
    </>
  );
}
