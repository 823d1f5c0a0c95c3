import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useToast } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { readDay, readTime } from '@/lib/format/typed-date-time';
import { editingTexts } from '@/locales/editing';
import { Calendar } from './calendar';
import { cn } from './cn';
import { inputFrame, inputText } from './field';
import { IconButton } from './icon-button';
import type { PickerProps } from './phone-date-time-picker';
import { Sheet } from './sheet';

function CalendarButton({ label, value, onChange, min, max }: PickerProps) {
  const t = useTexts(editingTexts);
  const [open, setOpen] = useState(false);

  function choose(day: string) {
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <IconButton
        icon="event"
        label={t('calendar')}
        onPress={() => setOpen(true)}
        className="absolute bottom-0 right-0.5 top-0"
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Calendar value={value} onChange={choose} min={min} max={max} />
        </Sheet>
      )}
    </>
  );
}

/** A text field and a calendar of the app's own, since a browser writes its own in its language and not in the app's. */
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
