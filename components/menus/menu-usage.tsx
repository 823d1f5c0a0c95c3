import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { digits, type MenuUsage as Usage, type VoiceMenu } from '@shared/contracts/menus';
import { inSpokenOrder } from '@shared/routing/greeting';
import { KeyCap } from './key-cap';
import { useKeyLooks } from './use-key-looks';
import { useMenuUsage } from './use-menu-usage';

const misses = [
  { kind: 'timeouts', icon: 'hourglass-empty', tone: 'muted' },
  { kind: 'wrongKeys', icon: 'block', tone: 'muted' },
  { kind: 'hangUps', icon: 'call-end', tone: 'danger' },
] as const;

function Shares({ menu, usage }: { menu: VoiceMenu; usage: Usage }) {
  const t = useTexts(menuTexts);
  const f = useFormat();
  const lookOf = useKeyLooks();
  const keys = digits.flatMap((digit) => {
    const option = menu.options.find((each) => each.digit === digit);
    const count = usage.keys.find((each) => each.digit === digit)?.presses ?? 0;
    const { name, tone } = option ? lookOf(option) : ({ name: t('unused'), tone: 'muted' } as const);
    return option || count ? { digit, name, tone, count, mark: <KeyCap digit={digit} tone={tone} /> } : [];
  });
  const rows: { name: string; tone: Tone; count: number; mark: ReactNode }[] = [
    ...inSpokenOrder(keys),
    ...misses.map(({ kind, icon, tone }) => ({
      name: t(kind),
      tone,
      count: usage[kind],
      mark: <Icon name={icon} tone={tone} size={18} />,
    })),
  ];
  const total = rows.reduce((sum, { count }) => sum + count, 0) || 1;

  return rows.map(({ name, tone, count, mark }, index) => (
    <View key={index} className="flex-row items-center gap-2.5">
      <View className="w-6 items-center">{mark}</View>
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="caption" tabular>
            {f.number(count)}
          </Text>
          <Text variant="label" tabular className="min-w-11 text-right">
            {f.percent((100 * count) / total, 0)}
          </Text>
        </View>
        <View className="h-1.5 rounded-full bg-raised">
          <View
            style={{ width: `${(100 * count) / total}%` }}
            className={cn('h-full rounded-full', tones[tone].fill)}
          />
        </View>
      </View>
    </View>
  ));
}

export function MenuUsage({ menu }: { menu: VoiceMenu }) {
  const t = useTexts(menuTexts);
  const query = useMenuUsage(menu.id);
  return (
    <>
      <SectionLabel>{t('usage')}</SectionLabel>
      <Card className="gap-3">
        <QueryView query={query}>
          {(usage) =>
            usage?.visits ? (
              <>
                <Text variant="name">{t('visits', { count: usage.visits })}</Text>
                <Shares menu={menu} usage={usage} />
              </>
            ) : (
              <Text variant="detail">{t('noVisits')}</Text>
            )
          }
        </QueryView>
      </Card>
    </>
  );
}
