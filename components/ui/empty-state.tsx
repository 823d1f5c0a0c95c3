import { View } from 'react-native';
import { Button, type Action } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  title?: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconTile icon={icon} tone={tone} size={64} />
      <View className="w-full max-w-[340px] gap-1.5">
        {title ? (
          <Text variant="heading" className="text-center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
