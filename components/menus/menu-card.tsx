import { View } from 'react-native';
import { CardFacts, CardHeading } from '@/components/routing/card-heading';
import { targetLooks } from '@/components/routing/target-looks';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { targetTexts } from '@/locales/targets';
import type { VoiceMenu } from '@shared/contracts/menus';
import { inSpokenOrder, isGreetingOutdated } from '@shared/routing/greeting';
import { KeyCap } from './key-cap';
import { useKeyLooks } from './use-key-looks';
import { useMenuUsage } from './use-menu-usage';

const mostLines = 5;

/** `reached` tells whether any number leads to it, once that is known. */
export function MenuCard({ menu, reached }: { menu: VoiceMenu; reached: boolean | undefined }) {
  const t = useTexts(menuTexts);
  const target = useTexts(targetTexts);
  const lookOf = useKeyLooks();
  const visits = useMenuUsage(menu.id).data?.visits;
  const { options } = menu;
  const shown = inSpokenOrder(options).slice(0, options.length > mostLines ? mostLines - 1 : mostLines);
  const detail = visits
    ? t('inPeriod', { visits: t('visits', { count: visits }) })
    : target('keys', { count: options.length });
  return (
    <>
      <CardHeading {...targetLooks.menu} title={menu.name} detail={detail} />
      <CardFacts>
        <View className="min-h-5 flex-row flex-wrap gap-1.5">
          {reached && <Badge dot tone="success" label={t('inUse')} />}
          {reached === false && <Badge icon="link-off" tone="warning" label={t('unreached')} />}
          {isGreetingOutdated(menu) && <Badge icon="warning" tone="warning" label={t('checkGreeting')} />}
        </View>
        {shown.map((option) => {
          const { name, icon, tone } = lookOf(option);
          return (
            <View key={option.digit} className="flex-row items-center gap-2">
              <KeyCap digit={option.digit} tone={tone} />
              <Text variant="label" numberOfLines={1} className="flex-1">
                {name}
              </Text>
              <Icon name={icon} tone={tone} size={16} />
            </View>
          );
        })}
        {shown.length < options.length && (
          <Text variant="caption">{t('more', { count: options.length - shown.length })}</Text>
        )}
      </CardFacts>
    </>
  );
}
