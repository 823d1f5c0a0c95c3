import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';

export interface SettingsRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** The present choice, at the end of the row. */
  value?: string;
  /** At the end of the title's line, where it leaves the detail its whole width. */
  badge?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  label?: string;
  haptic?: boolean;
  disabled?: boolean;
}

const layout = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

export function SettingsRow({ title, detail, icon, tone, value, badge, trailing, ...press }: SettingsRowProps) {
  const name = <Text variant="name">{title}</Text>;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        {badge ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {name}
            {badge}
          </View>
        ) : (
          name
        )}
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {value ? (
        <Text variant="detail" numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (press.onPress && !badge && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  return press.onPress ? (
    <Touchable {...press} className={`${layout} web:hover:bg-muted/5`}>
      {content}
    </Touchable>
  ) : (
    <View className={layout}>{content}</View>
  );
}
