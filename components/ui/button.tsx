import { cn } from './cn';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { tones, type Tone } from './tones';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

interface Props extends Action {
  variant?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** For screen readers, where several buttons have the same label. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: Props) {
  const { label, onPress, icon, variant = 'solid', tone = 'primary', busy, disabled, compact, className } = props;
  // Grey words on grey would read as disabled.
  const ink =
    variant === 'solid' ? tones[tone].onSolid : variant === 'tinted' && tone === 'muted' ? 'foreground' : tone;
  return (
    <Touchable
      label={props.spokenLabel}
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      className={cn(
        'flex-row items-center justify-center',
        compact ? 'gap-1.5 rounded-xl px-3.5 py-2' : 'min-h-[50px] gap-2 rounded-[14px] px-5 py-3',
        variant === 'solid' && tones[tone].solid,
        variant === 'tinted' && tones[tone].tint,
        className,
      )}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Icon name={icon} tone={ink} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'label' : 'name'} tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
