import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { tones, type Tone } from './tones';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  onLongPress?: () => void;
  variant?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  /** Of the circle. The touch target is never under 44. */
  size?: number;
  /** Shown under the circle; `true` shows the label. */
  caption?: string | boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: Props) {
  const { icon, onPress, variant = 'plain', tone = 'primary', size = 38, caption, busy, className, ...rest } = props;
  const ink = variant === 'solid' ? tones[tone].onSolid : tone;
  return (
    <Touchable
      haptic={variant === 'solid'}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={cn('items-center justify-center gap-2', caption ? 'rounded-2xl' : 'rounded-full', className)}
      {...rest}
    >
      <View
        style={{ width: size, height: size }}
        className={cn(
          'items-center justify-center rounded-full',
          { solid: tones[tone].solid, tinted: tones[tone].tint, plain: 'web:hover:bg-muted/10' }[variant],
        )}
      >
        {busy ? <Spinner tone={ink} /> : <Icon name={icon} tone={ink} size={Math.max(22, Math.round(size * 0.44))} />}
      </View>
      {caption ? (
        <Text variant="detail" tone="foreground" className="text-center">
          {caption === true ? props.label : caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
