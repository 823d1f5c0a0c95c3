import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Adds a cross that clears the choice. */
  onRemove?: () => unknown;
}

export function Chip({ label, onPress, selected, icon, disabled, onRemove }: Props) {
  const t = useTexts(commonTexts);
  const ink = selected ? 'on-solid' : 'foreground';
  const pill = cn(
    'min-h-8 flex-row items-center justify-center gap-1.5 rounded-2xl border px-3',
    selected ? 'border-primary-solid bg-primary-solid' : 'border-border bg-surface',
  );
  return (
    <View className="max-w-full flex-row">
      <Touchable
        haptic
        onPress={onPress}
        disabled={disabled}
        className="shrink justify-center rounded-2xl"
        {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected }}
      >
        <View className={cn(pill, onRemove && 'rounded-r-none border-r-0 pr-0')}>
          {icon && <Icon name={icon} size={16} tone={selected ? 'on-solid' : 'muted'} />}
          <Text variant="caption" tone={ink} numberOfLines={1} className="shrink font-semibold">
            {label}
          </Text>
        </View>
      </Touchable>
      {onRemove && (
        <Touchable label={t('removeNamed', { name: label })} onPress={onRemove} className="justify-center rounded-2xl">
          <View className={cn(pill, 'rounded-l-none border-l-0')}>
            <Icon name="close" size={16} tone={ink} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface RowProps {
  /** One line that scrolls sideways on a phone. A mouse cannot, so on a desk it wraps all the same. */
  scroll?: boolean;
  className?: string;
  children: ReactNode;
}

export function ChipRow({ scroll, className, children }: RowProps) {
  const wide = useWide();
  if (!scroll || wide) return <View className={cn('flex-row flex-wrap gap-x-2', className)}>{children}</View>;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className={cn('flex-row gap-2', className)}>{children}</View>
      </ScrollView>
    </View>
  );
}
