import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TimeField } from '@/components/ui/date-time-field';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { hoursTexts } from '@/locales/opening-hours';
import { limits } from '@shared/limits';
import { isWholeDay, runsPastMidnight, type Hours } from '@shared/schedule/spans';
import { officeDay, wholeDay } from '@shared/schedule/week';

interface SpanProps {
  span: Hours;
  error?: string;
  onChange: (span: Hours) => void;
  onRemove?: () => void;
}

function SpanFields({ span, error, onChange, onRemove }: SpanProps) {
  const t = useTexts(hoursTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const { open, close } = span;
  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row items-end gap-2">
        <TimeField
          label={t('from')}
          value={open}
          onChange={(time) => onChange({ open: time, close })}
          className="flex-1"
        />
        <TimeField
          label={t('until')}
          // A time picker knows midnight only as 00:00.
          value={close === '24:00' ? '00:00' : close}
          onChange={(time) => onChange({ open, close: time === '00:00' ? '24:00' : time })}
          className="flex-1"
        />
        {onRemove && (
          <IconButton
            icon="remove-circle-outline"
            tone="muted"
            label={common('removeNamed', { name: `${f.clock(open)}–${f.clock(close)}` })}
            onPress={onRemove}
            className="-mx-1.5 mb-0.5"
          />
        )}
      </View>
      <FieldError error={error} />
      {open !== close && runsPastMidnight(span) && (
        <Text variant="detail">{t('overnight', { time: f.clock(close) })}</Text>
      )}
    </View>
  );
}

/** A likely next span: two hours, after an hour's break. */
function spanAfter({ close }: Hours): Hours {
  const later = (hours: number) => `${String((parseInt(close) + hours) % 24).padStart(2, '0')}:00`;
  return { open: later(1), close: later(3) };
}

interface Props {
  value: Hours[];
  onChange: (hours: Hours[]) => void;
  /** Of a form that keeps them as `hours`. */
  errorAt: (path: string) => string | undefined;
  closedLabel?: string;
}

const presets = { closed: [], set: [officeDay], allDay: [wholeDay] };

/** One day's hours: none, some spans or all of it. */
export function HoursFields({ value: hours, onChange, errorAt, closedLabel }: Props) {
  const t = useTexts(hoursTexts);
  // Not derived, or the fields would vanish while a typed time passes through 00:00.
  const [kind, setKind] = useState<keyof typeof presets>(
    hours.length === 0 ? 'closed' : hours.some(isWholeDay) ? 'allDay' : 'set',
  );
  const [putAside, setPutAside] = useState(presets.set);

  function choose(chosen: typeof kind) {
    if (chosen === kind) return;
    if (kind === 'set') setPutAside(hours);
    setKind(chosen);
    onChange(chosen === 'set' ? putAside : presets[chosen]);
  }

  return (
    <>
      <Segmented
        label={t('hours')}
        options={[
          { value: 'closed', label: closedLabel ?? t('closed') },
          { value: 'set', label: t('setHours') },
          { value: 'allDay', label: t('allDay') },
        ]}
        value={kind}
        onChange={choose}
      />
      {kind === 'set' && (
        <>
          {hours.map((span, index) => (
            <SpanFields
              key={index}
              span={span}
              error={errorAt(`hours.${index}`)}
              onChange={(changed) => onChange(hours.map((each, at) => (at === index ? changed : each)))}
              onRemove={hours.length > 1 ? () => onChange(hours.filter((_, at) => at !== index)) : undefined}
            />
          ))}
          <Button
            compact
            variant="tinted"
            icon="add"
            label={t('addHours')}
            disabled={hours.length >= limits.weeklySpans / 7}
            onPress={() => onChange([...hours, spanAfter(hours.at(-1) ?? officeDay)])}
            className="self-start"
          />
        </>
      )}
    </>
  );
}
