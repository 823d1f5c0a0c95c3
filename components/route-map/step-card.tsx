import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { tones } from '@/components/ui/tones';
import { editorPages } from '@/hooks/use-in-place';
import { useNavigate } from '@/hooks/use-navigate';
import { useLargeText } from '@/hooks/use-large-text';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { routeMapTexts } from '@/locales/route-map';
import type { RouteStep } from '@shared/routing/route-tree';
import type { StepLooks } from './use-step-looks';

const pages = { ...editorPages, repeat: 'Menu', back: 'Menu' } as const;
const mostPeople = 6;

export function StepCard({ step, looks }: { step: Pick<RouteStep, 'type' | 'id' | 'repeated'>; looks: StepLooks }) {
  const t = useTexts(routeMapTexts);
  const large = useLargeText();
  const menus = useTexts(menuTexts);
  const navigate = useNavigate();
  const { icon, tone, name, detail, mark, people = [] } = looks.of(step);
  return (
    <Card
      onPress={() => navigate.open(pages[step.type], { id: step.id })}
      className={cn('gap-2 p-2', tones[tone].border)}
    >
      <View className="flex-row items-center gap-2">
        <IconTile icon={icon} tone={tone} size={34} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="label" numberOfLines={2}>
              {name ?? '…'}
            </Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </View>
          {mark && <Badge dot={!mark.icon} icon={mark.icon} tone={mark.tone} label={mark.text} />}
        </View>
      </View>
      {step.repeated ? (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="merge-type" tone="muted" size={14} />
          <Text variant="caption" className="flex-1">
            {t('repeated')}
          </Text>
        </View>
      ) : (
        people.length > 0 && (
          <View className="-mx-2 gap-1 border-t border-border px-3 pt-2">
            {people.slice(0, mostPeople).map((person) => (
              <View key={person.id} className="flex-row flex-wrap items-center gap-x-1.5">
                <View className={cn('h-2 w-2 rounded-full', tones[person.tone].fill)} />
                <Text variant="caption" tone="foreground" numberOfLines={1} className="flex-1">
                  {person.name}
                </Text>
                <Text variant="caption" numberOfLines={1} className={large ? 'w-full pl-3.5' : 'max-w-[50%]'}>
                  {person.text}
                </Text>
              </View>
            ))}
            {people.length > mostPeople && (
              <Text variant="caption">{menus('more', { count: people.length - mostPeople })}</Text>
            )}
          </View>
        )
      )}
    </Card>
  );
}
