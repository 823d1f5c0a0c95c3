import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { Button } from './button';
import { cn } from './cn';
import { inputFrame } from './field';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { useScheme } from './theme-scope';
import { Touchable } from './touchable';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  error?: string;
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** The first and last day that can be chosen. */
  min?: string;
  max?: string;
}

// The picker works on instants. Holding it to UTC keeps the phone's timezone and clock changes out of the value.
const conversions = {
  date: {
    toDate: (day: string) => new Date(`${day}T12:00Z`),
    toValue: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    toDate: (time: string) => new Date(`2000-01-01T${time}Z`),
    toValue: (date: Date) => date.toISOString().slice(11, 16),
  },
};

export default function PhoneDateTimePicker({ mode, label, error, value, onChange, min, max }: PickerProps) {
  const t = useTexts(commonTexts);
  const format = useFormat();
  const scheme = useScheme();
  const [draft, setDraft] = useState<string | null>(null);
  const { toDate, toValue } = conversions[mode];
  const isDate = mode === 'date';
  const onIos = Platform.OS === 'ios';
  const shown = value ? (isDate ? format.day(value) : format.clock(value)) : t('choose');

  function finish(chosen: string) {
    setDraft(null);
    onChange(chosen);
  }

  const picker = draft !== null && (
    <DateTimePicker
      mode={mode}
      value={toDate(draft)}
      minimumDate={min ? toDate(min) : undefined}
      maximumDate={max ? toDate(max) : undefined}
      timeZoneName="UTC"
      onValueChange={(_, date) => (onIos ? setDraft : finish)(toValue(date))}
      onDismiss={() => setDraft(null)}
      {...(onIos
        ? {
            display: isDate ? 'inline' : 'spinner',
            locale: format.locale,
            themeVariant: scheme === 'light' ? 'light' : 'dark',
            style: { alignSelf: 'center' },
          }
        : { is24Hour: true })}
    />
  );

  return (
    <>
      <Touchable
        label={label}
        accessibilityValue={{ text: shown }}
        onPress={() => setDraft(value || (isDate ? format.today() : '08:00'))}
        className={cn(inputFrame({ error }), 'flex-row items-center gap-2')}
      >
        <Text tabular tone={value ? 'foreground' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name={isDate ? 'event' : 'schedule'} tone="muted" />
      </Touchable>
      {onIos && draft !== null ? (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => finish(draft)} />}
        >
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
