import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { Field, type FieldProps } from './field';
import type { PickerProps } from './phone-date-time-picker';

// The library warns as soon as a browser loads it.
const PhonePicker = lazy(() => import('./phone-date-time-picker'));

type Props = FieldProps & Omit<PickerProps, 'mode'>;

function DateTimeField({ hint, className, ...picker }: FieldProps & PickerProps) {
  return (
    <Field label={picker.label} error={picker.error} hint={hint} className={className}>
      <Suspense>{Platform.OS === 'web' ? <BrowserDateTimePicker {...picker} /> : <PhonePicker {...picker} />}</Suspense>
    </Field>
  );
}

/** A day as YYYY-MM-DD, in no timezone. */
export const DateField = (props: Props) => <DateTimeField mode="date" {...props} />;

/** A time of day as HH:MM, in no timezone. */
export const TimeField = (props: Props) => <DateTimeField mode="time" {...props} />;
