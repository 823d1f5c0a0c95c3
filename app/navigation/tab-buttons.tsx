import { memo } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { tabPaths, type TabName } from '@/lib/navigation/routes';
import { tabTexts } from '@/locales/tabs';
import { tabBadges } from '../screens';
import { useScreens } from './use-screens';

const icons: Record<TabName, IconName> = {
  Home: 'home',
  Calls: 'call',
  Log: 'history',
  Reports: 'bar-chart',
  Settings: 'settings',
};

const TabButton = memo(function TabButton({
  name,
  selected,
  rail,
}: {
  name: TabName;
  selected: boolean;
  rail?: boolean;
}) {
  const t = useTexts(tabTexts);
  const navigate = useNavigate();
  const tone = selected ? 'primary' : 'muted';
  const TabBadge = tabBadges[name];
  return (
    <Touchable
      haptic
      role="tab"
      aria-selected={selected}
      onPress={() => navigate.open(name)}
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

export function TabButtons({ current, rail }: { current: string | undefined; rail?: boolean }) {
  const tabs = useScreens(tabPaths);
  return (
    <View role="tablist" className={rail ? 'gap-1.5 self-stretch' : 'h-[60px] flex-row'}>
      {tabs.map(({ name }) => (
        <TabButton key={name} name={name} selected={name === current} rail={rail} />
      ))}
    </View>
  );
}
