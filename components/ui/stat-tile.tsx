import { useWindowDimensions, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';

interface Props {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  /** Against the period before, or any short remark. */
  change?: { text: string; tone: Tone; icon?: IconName };
  onPress?: () => unknown;
}

export function StatTile({ label, value, icon, tone, change, onPress }: Props) {
  const cramped = useWindowDimensions().width < 380 && String(value).length > 8;
  return (
    <Card onPress={onPress} className="grow gap-0.5">
      {icon && (
        <View className="mb-2 flex-row items-center justify-between">
          <IconTile icon={icon} tone={tone} size={32} />
          {onPress && <Icon name="chevron-right" tone="muted" size={18} />}
        </View>
      )}
      <Text variant="figure" tabular className={cramped ? 'text-[18px] leading-[30px]' : undefined}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
      {change && (
        <View className="mt-0.5 flex-row items-center gap-1">
          {change.icon && <Icon name={change.icon} tone={change.tone} size={14} />}
          <Text variant="caption" tone={change.tone} className="shrink font-semibold">
            {change.text}
          </Text>
        </View>
      )}
    </Card>
  );
}
