import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { WaitingBadge } from '@/components/calls/waiting-badge';
import { CallBackBadge } from '@/components/log/call-back-badge';
import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTexts } from '@/hooks/use-texts';
import { tabPaths, type TabName } from '@/lib/navigation/routes';
import { tabTexts } from '@/locales/tabs';
import { useScreens } from './use-screens';

const icons: Record<TabName, IconName> = {
  Home: 'home',
  Calls: 'call',
  Log: 'history',
  Reports: 'bar-chart',
  Settings: 'settings',
};

const badges: Partial<Record<TabName, ComponentType>> = { Calls: WaitingBadge, Log: CallBackBadge };

interface Props {
  rail?: boolean;
  onOpen: (name: TabName) => unknown;
}

const TabButton = memo(function TabButton({
  name,
  selected,
  rail,
  onOpen,
}: Props & { name: TabName; selected: boolean }) {
  const t = useTexts(tabTexts);
  const tone = selected ? 'primary' : 'muted';
  const TabBadge = badges[name];
  return (
    <Touchable
      haptic
      role="tab"
      aria-selected={selected}
      onPress={() => onOpen(name)}
      className={cn(
        'items-center justify-center gap-0.5 rounded-[14px]',
        rail ? ['h-16', selected ? 'bg-primary/10' : 'bg-surface web:hover:bg-muted/10'] : 'min-w-14 grow',
      )}
    >
      <Icon name={icons[name]} size={26} tone={tone} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="font-semibold text-[11px] leading-[14px]"
      >
        {t(name)}
      </Text>
      <View className="absolute left-1/2 top-1 ml-1.5">{TabBadge && <TabBadge />}</View>
    </Touchable>
  );
});

export function TabButtons({ current, rail, onOpen }: Props & { current: string | undefined }) {
  const tabs = useScreens(tabPaths);
  return (
    <View role="tablist" className={rail ? 'gap-1.5 self-stretch' : 'h-[60px] flex-row'}>
      {tabs.map(({ name }) => (
        <TabButton key={name} name={name} selected={name === current} rail={rail} onOpen={onOpen} />
      ))}
    </View>
  );
}
