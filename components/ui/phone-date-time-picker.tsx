import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
  const shown = value ? (isDate ? format.day(value) : format.clock(value)) : t('choose');

  function finish(chosen: string) {
    setDraft(null);
    onChange(chosen);
  }

  const startingAt = (start: string) => ({
    mode,
    value: toDate(start),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    timeZoneName: 'UTC',
  });

  function open() {
    const start = value || (isDate ? format.today() : '08:00');
    if (Platform.OS === 'ios') return setDraft(start);
    // As a component, Android's dialog would jump back to its first value whenever the form is redrawn.
    DateTimePickerAndroid.open({
      ...startingAt(start),
      is24Hour: true,
      onValueChange: (_, date) => onChange(toValue(date)),
    });
  }

  return (
    <>
      <Touchable
        label={label}
        accessibilityValue={{ text: shown }}
        onPress={open}
        className={cn(inputFrame({ error }), 'flex-row items-center gap-2')}
      >
        <Text tabular tone={value ? 'foreground' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name={isDate ? 'event' : 'schedule'} tone="muted" />
      </Touchable>
      {draft !== null && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            {...startingAt(draft)}
            display={isDate ? 'inline' : 'spinner'}
            locale={format.locale}
            themeVariant={scheme === 'light' ? 'light' : 'dark'}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setDraft(toValue(date))}
          />
        </Sheet>
      )}
    </>
  );
}
