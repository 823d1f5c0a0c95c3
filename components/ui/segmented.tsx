import { View } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import { cn } from './cn';
import { FieldError } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  /** For screen readers. Wrap it in a Field to show one. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  error?: string;
}

export function Segmented<const Value>({ label, options, value, onChange, error }: Props<Value>) {
  const large = useLargeText();
  return (
    <View className="gap-1.5">
      <View
        role="radiogroup"
        aria-label={label}
        className={cn('flex-row rounded-[14px] bg-raised p-[3px]', large && 'flex-wrap')}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? 'on-solid' : 'muted';
          return (
            <Touchable
              key={option.label}
              haptic
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={cn(
                'flex-row items-center justify-center gap-1.5 rounded-[11px] px-2 py-1',
                large || options.length > 2 ? 'shrink grow' : 'flex-1',
                chosen ? 'bg-primary-solid' : 'bg-raised',
              )}
            >
              {option.icon && <Icon name={option.icon} size={18} tone={ink} />}
              <Text variant="label" tone={ink} className="shrink text-center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}
