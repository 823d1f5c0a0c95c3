import { lazy, Suspense, useState } from 'react';
import { Platform } from 'react-native';
import { cn } from './cn';
import { Field, inputFrame, inputText, type FieldProps } from './field';
import type { PickerProps } from './phone-date-time-picker';
import { useScheme } from './theme-scope';

// The library warns as soon as a browser loads it.
const PhonePicker = lazy(() => import('./phone-date-time-picker'));

function BrowserPicker({ mode, label, error, value, onChange, min, max }: PickerProps) {
  const scheme = useScheme();
  // A half-typed value reads as empty. It stays here, so that the form only ever gets whole ones.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={typed ?? value ?? ''}
      min={min}
      max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
      onFocus={() => setTyped(value ?? '')}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (mode === 'time' ? target.value : target.value >= '1970') onChange(target.value);
      }}
      style={{ colorScheme: scheme === 'light' ? 'light' : 'dark' }}
      className={cn(inputFrame({ error, focused: typed !== null }), inputText, 'w-full min-w-0 px-3')}
    />
  );
}

type Props = FieldProps & Omit<PickerProps, 'mode'>;

function DateTimeField({ hint, className, ...picker }: FieldProps & PickerProps) {
  return (
    <Field label={picker.label} error={picker.error} hint={hint} className={className}>
      <Suspense>{Platform.OS === 'web' ? <BrowserPicker {...picker} /> : <PhonePicker {...picker} />}</Suspense>
    </Field>
  );
}

/** A day as YYYY-MM-DD, in no timezone. */
export const DateField = (props: Props) => <DateTimeField mode="date" {...props} />;

/** A time of day as HH:MM, in no timezone. */
export const TimeField = (props: Props) => <DateTimeField mode="time" {...props} />;
