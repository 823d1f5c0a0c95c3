import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { KeyboardEvent, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { cn } from './cn';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
  /** For screen readers, where the content does not say it. */
  label?: string;
  haptic?: boolean;
  ref?: Ref<View>;
}

const inBrowser = Platform.OS === 'web';

/** The base of everything that can be pressed. */
export function Touchable({ role = 'button', label, haptic, onPress, disabled, className, ...props }: Props) {
  function press() {
    if (haptic && !inBrowser) void impactAsync(ImpactFeedbackStyle.Light);
    onPress?.();
  }

  // React Native for Web gives the space bar to buttons only.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={cn(
        'min-h-11 min-w-11 active:opacity-60 web:select-none',
        disabled ? 'opacity-40' : 'web:hover:brightness-[0.97]',
        className,
      )}
      {...(inBrowser && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
