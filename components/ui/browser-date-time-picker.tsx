import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useToast } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { readDay, readTime } from '@/lib/format/typed-date-time';
import { editingTexts } from '@/locales/editing';
import { cn } from './cn';
import { inputFrame, inputText } from './field';
import { Icon } from './icon';
import type { PickerProps } from './phone-date-time-picker';
import { useScheme } from './theme-scope';

/** Opens the browser's calendar, whose own field lies unseen over the icon. With a keyboard, the day is typed instead. */
function CalendarButton({ value, onChange, min, max = '2199-12-31' }: PickerProps) {
  const scheme = useScheme();
  return (
    <View aria-hidden className="absolute bottom-0 right-0 top-0 w-11 items-center justify-center">
      <Icon name="event" tone="primary" />
      <input
        type="date"
        tabIndex={-1}
        value={value ?? ''}
        min={min ?? '1970-01-01'}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        style={{ colorScheme: scheme === 'light' ? 'light' : 'dark' }}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}

/** A text field, since a browser writes its own date and time fields in its own language and not in the app's. */
export function BrowserDateTimePicker(props: PickerProps) {
  const { mode, label, error, value, onChange } = props;
  const t = useTexts(editingTexts);
  const f = useFormat();
  const toast = useToast();
  /** Half-typed text stays here, and the form meanwhile has the value from before. */
  const [typing, setTyping] = useState<{ text: string; before: typeof value } | null>(null);
  const isDate = mode === 'date';
  const write = isDate ? f.day : f.clock;
  const read = (text: string) => (isDate ? readDay(text, f) : readTime(text));
  const written = value ? write(value) : '';

  function type(text: string) {
    const before = typing ? typing.before : value;
    const next = read(text) ?? before;
    setTyping({ text, before });
    if (next && next !== value) onChange(next);
  }

  function finish() {
    if (typing?.text.trim() && !read(typing.text))
      toast(t(`not_${mode}`, { text: typing.text, example: write(isDate ? f.today() : '08:30') }), 'warning');
    setTyping(null);
  }

  return (
    <View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode={isDate ? 'text' : 'numeric'}
        autoComplete="off"
        maxLength={20}
        selectTextOnFocus
        value={typing?.text ?? written}
        onFocus={() => setTyping({ text: written, before: value })}
        onChangeText={type}
        onBlur={finish}
        className={cn(inputFrame({ error, focused: typing !== null }), inputText, 'w-full min-w-0', isDate && 'pr-11')}
      />
      {isDate && <CalendarButton {...props} />}
    </View>
  );
}
