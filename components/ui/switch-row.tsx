import { View } from 'react-native';
import { useCramped } from '@/hooks/use-cramped';
import { cn } from './cn';
import { FieldError } from './field';
import { SettingsRow, type SettingsRowProps } from './settings-row';

interface Props extends Pick<SettingsRowProps, 'title' | 'detail' | 'icon' | 'tone' | 'disabled' | 'label'> {
  value: boolean | undefined;
  onChange: (value: boolean) => unknown;
  error?: string;
}

/** The whole row is the switch, so the knob is only drawn. */
export function SwitchRow({ value = false, onChange, error, title, detail, icon, tone, disabled, label }: Props) {
  const cramped = useCramped();
  const knob = (
    <View className={cn('h-7 w-12 rounded-full p-[3px]', value ? 'bg-primary-solid' : 'bg-muted/70')}>
      <View
        className="h-[22px] w-[22px] rounded-full bg-on-solid web:motion-safe:transition-transform"
        style={{ transform: [{ translateX: value ? 20 : 0 }] }}
      />
    </View>
  );
  return (
    <View>
      <SettingsRow
        {...{ title, detail, tone, disabled, label }}
        icon={cramped ? undefined : icon}
        haptic
        role="switch"
        aria-checked={value}
        onPress={() => onChange(!value)}
        trailing={knob}
      />
      <FieldError error={error} className="px-3.5 pb-3" />
    </View>
  );
}
