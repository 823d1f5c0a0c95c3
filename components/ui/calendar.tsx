import { useDeferredValue, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { addMonths, calendarKeys, monthOf, weeksAround } from '@/lib/format/calendar';
import { editingTexts } from '@/locales/editing';
import { daysFromMonday } from '@shared/schedule/week';
import { cn } from './cn';
import { IconButton } from './icon-button';
import type { PickerProps } from './phone-date-time-picker';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = Pick<PickerProps, 'value' | 'onChange' | 'min' | 'max'>;

/** A month to pick a day from in a browser. Its days are one stop for Tab, and the arrow and page keys move among them. */
export function Calendar({ value, onChange, min = '1970-01-01', max = '2199-12-31' }: Props) {
  const t = useTexts(editingTexts);
  const f = useFormat();
  const today = f.today();
  const allowed = (day: string) => (day < min ? min : day > max ? max : day);
  const [cursor, setCursor] = useState({ day: allowed(value || today), takesFocus: true });
  const atCursor = useRef<View>(null);

  // One render later its sheet has noted where to return the focus, and a sheet underneath has let go of it.
  const sheetIsReady = useDeferredValue(true, false);
  useEffect(() => {
    if (sheetIsReady && cursor.takesFocus) atCursor.current?.focus();
  }, [cursor, sheetIsReady]);

  function onKeyDown(event: KeyboardEvent) {
    const move = calendarKeys[event.key];
    if (!move) return;
    event.preventDefault();
    setCursor({ day: allowed(move(cursor.day)), takesFocus: true });
  }

  function monthButton(months: -1 | 1) {
    const day = allowed(addMonths(cursor.day, months));
    return (
      <IconButton
        icon={months < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(months < 0 ? 'previousMonth' : 'nextMonth')}
        disabled={monthOf(day) === monthOf(cursor.day)}
        onPress={() => setCursor({ day, takesFocus: false })}
      />
    );
  }

  const dayButton = (day: string) => (
    <Touchable
      ref={day === cursor.day ? atCursor : undefined}
      tabIndex={day === cursor.day ? 0 : -1}
      label={f.fullDay(day)}
      disabled={day !== allowed(day)}
      onPress={() => onChange(day)}
      {...{ 'aria-pressed': day === value, 'aria-current': day === today && 'date' }}
      className={cn(
        'items-center justify-center rounded-full',
        day === value ? 'bg-primary-solid' : day === today ? 'bg-primary/10' : 'web:hover:bg-muted/10',
      )}
    >
      <Text
        tabular
        variant={day === value || day === today ? 'name' : 'body'}
        tone={day === value ? 'on-solid' : day === today ? 'primary' : 'foreground'}
      >
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );

  return (
    <View className="-mx-2.5 -my-2" {...{ onKeyDown }}>
      <View className="flex-row items-center px-1">
        {monthButton(-1)}
        <Text variant="name" aria-live="polite" className="flex-1 text-center">
          {f.month(cursor.day)}
        </Text>
        {monthButton(1)}
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {daysFromMonday.map((weekday) => (
          <Text key={weekday} variant="caption" className="flex-1 text-center font-semibold">
            {f.weekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {weeksAround(cursor.day).map((week, row) => (
        <View key={row} className="min-h-11 flex-row">
          {week.map((day, place) => (
            <View key={place} className="flex-1 items-center">
              {day && dayButton(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
