import { View, type CellRendererProps } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { ThemeScope, useScheme } from './theme-scope';
import type { Tone } from './tones';
import { Touchable } from './touchable';

export interface OptionLook {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export interface OptionRow extends OptionLook {
  chosen: boolean;
  choose: () => void;
}

export function OptionContent({ label, detail, icon, tone }: OptionLook) {
  const lines = useLargeText() ? 2 : 1;
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={30} />}
      <View className="flex-1">
        <Text numberOfLines={lines}>{label}</Text>
        {detail ? (
          <Text variant="caption" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function OptionButton({ chosen, choose, className, ...look }: OptionRow & { className?: string }) {
  return (
    <Touchable
      role="option"
      aria-selected={chosen}
      disabled={look.disabled}
      onPress={choose}
      className={cn(
        'min-h-12 flex-row items-center gap-2.5 px-3.5 py-1.5',
        chosen ? 'bg-primary/10' : 'web:hover:bg-muted/10',
        className,
      )}
    >
      <OptionContent {...look} />
      {chosen && <Icon name="check" tone="primary" />}
    </Touchable>
  );
}

/** Stands in the place of the library's row, which has no role. In a browser the list lies outside the app's theme. */
export function OptionCell({ item, onLayout }: CellRendererProps<OptionRow>) {
  return (
    <View onLayout={onLayout}>
      <ThemeScope scheme={useScheme()} className="flex-none">
        <OptionButton {...item} />
      </ThemeScope>
    </View>
  );
}
