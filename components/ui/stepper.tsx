import { View } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { cn } from './cn';
import { Field, inputFrame, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props extends FieldProps {
  value: number | undefined;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({ min, max, value = min, onChange, step = 1, format = String, ...field }: Props) {
  const t = useTexts(commonTexts);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className={cn(inputFrame(field), 'flex-row items-center px-0.5')}>
        <IconButton
          icon="remove"
          label={t('decrease', { name: field.label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="name" tabular aria-live="polite" className="flex-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon="add"
          label={t('increase', { name: field.label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}
