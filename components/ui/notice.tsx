import { View } from 'react-native';
import { Button, type Action } from './button';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

export const noticeIcons: Record<Tone, IconName> = {
  primary: 'info',
  accent: 'info',
  muted: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** With neither this nor a title, nothing is drawn. */
  message?: string | null;
  action?: Action | Action[];
  className?: string;
}

export function Notice({ tone = 'primary', icon = noticeIcons[tone], title, message, action, className }: Props) {
  if (!title && !message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn('flex-row gap-2.5 rounded-[14px] border p-3', tones[tone].tint, tones[tone].border, className)}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5 pt-px">
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? (
          <Text variant="detail" tone="foreground">
            {message}
          </Text>
        ) : null}
        {action && (
          <View className="-mb-3 -ml-3.5 -mt-1 flex-row flex-wrap">
            {[action].flat().map((each) => (
              <Button key={each.label} compact variant="plain" tone={tone} {...each} className="max-w-full" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
