import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/text';
import { useKeyPresses } from '@/hooks/use-key-presses';
import { useOnline } from '@/hooks/use-online';
import { useServices } from '@/hooks/use-services';
import { useWide } from '@/hooks/use-wide';
import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';

interface Props {
  /** By the letter that is pressed with Alt. */
  actions: Record<string, { label: string; onPress: () => unknown }>;
  disabled?: boolean;
  className?: string;
}

/** Keyboard shortcuts, and at a desk the line that teaches them. */
export function Shortcuts({ actions, disabled, className }: Props) {
  const wide = useWide();

  useKeyPresses((event) => {
    const action = actions[event.code.replace('Key', '')];
    if (!action || disabled || !event.altKey) return;
    event.preventDefault();
    action.onPress();
  });

  if (!wide || Platform.OS !== 'web') return null;
  return (
    <View className={cn('flex-row flex-wrap justify-center gap-x-4 gap-y-1', className)}>
      {Object.entries(actions).map(([letter, { label }]) => (
        <View key={letter} className="flex-row items-center gap-1.5">
          <Text variant="caption" className="rounded-md border border-outline/60 px-1.5 font-semibold text-[11px]">
            Alt+{letter}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

/** Those of a screen, which rest while another screen or a sheet lies over it, and offline as its buttons do. */
export function ScreenShortcuts({ disabled, ...shortcuts }: Props) {
  const inView = useIsFocused();
  const online = useOnline();
  const covered = useStore(useServices().feedback.store, ({ layers }) => layers.length > 0);
  return <Shortcuts {...shortcuts} disabled={disabled || covered || !inView || !online} />;
}
