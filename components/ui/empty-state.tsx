import { ScrollView, View } from 'react-native';
import { Button, type Action } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';
import { withKeyboard } from './with-keyboard';

interface Props {
  icon: IconName;
  tone?: Tone;
  title?: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

/** It scrolls, so that its button can be reached in a low window and with large text. */
export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <ScrollView
      {...withKeyboard}
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-4 px-6 py-10"
    >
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
    </ScrollView>
  );
}
