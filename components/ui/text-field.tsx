import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { cn } from './cn';
import { Field, inputFrame, inputText, type FieldProps } from './field';
import { useColors } from './theme-scope';

interface Props extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  inputClassName?: string;
  inputRef?: Ref<TextInput>;
}

export function TextField(props: Props) {
  const { label, hint, error, beside, className, inputClassName, inputRef, value, onChange, ...input } = props;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} beside={beside} className={className}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        // An iPhone lifts a field of many lines above the keyboard only if it grows instead of scrolling.
        scrollEnabled={false}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        className={cn(
          inputFrame({ error, focused }),
          inputText,
          input.multiline && 'min-h-28 py-3 web:[field-sizing:content]',
          inputClassName,
        )}
      />
    </Field>
  );
}
