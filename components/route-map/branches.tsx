import { View } from 'react-native';
import { KeyCap } from '@/components/menus/key-cap';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { routeMapTexts } from '@/locales/route-map';
import type { RouteStep } from '@shared/routing/route-tree';
import { StepCard } from './step-card';
import type { StepLooks } from './use-step-looks';

interface Props {
  step: RouteStep;
  looks: StepLooks;
  /** How many more levels there is room for. */
  levels: number;
  onFollow: (step: RouteStep) => unknown;
}

const line = 'absolute left-[11px] w-0.5 bg-outline';

/** A step and, hanging from one line under it, every way on from it. */
export function Branches({ step, looks, levels, onFollow }: Props) {
  const t = useTexts(routeMapTexts);
  const [first] = step.branches;

  function branch(next: RouteStep, index: number) {
    const { when, digit } = next;
    const isLast = index === step.branches.length - 1;
    return (
      <View key={digit ?? when} role="listitem">
        {!isLast && <View className={cn(line, 'h-full')} />}
        <View className={cn('flex-row flex-wrap items-center gap-x-2 pl-7 pt-2', !digit && 'pb-1')}>
          <View className={cn(line, 'bottom-0 top-0')} />
          {when !== 'key' && when !== 'always' && (
            <Text variant="caption" className="font-semibold">
              {t(when === 'overflow' || when === 'fallback' ? 'unanswered' : when)}
            </Text>
          )}
          {when === looks.branchNow(step) && <Badge dot tone="primary" label={t('now')} />}
        </View>
        <View className={digit ? 'pl-[30px]' : 'pl-[22px]'}>
          <View className="absolute left-[11px] h-[27px] w-5 rounded-bl-[10px] border-b-2 border-l-2 border-outline" />
          {digit && (
            <View className="absolute left-0 top-3.5 rounded-full bg-surface">
              <KeyCap digit={digit} tone="accent" />
            </View>
          )}
          <Branches step={next} looks={looks} levels={levels - 1} onFollow={onFollow} />
        </View>
      </View>
    );
  }

  return (
    <>
      <StepCard step={step} looks={looks} />
      {first?.when === 'always' ? (
        <>
          <View className="h-3">
            <View className={cn(line, 'left-[25px] h-full')} />
          </View>
          <Branches step={first} looks={looks} levels={levels} onFollow={onFollow} />
        </>
      ) : first && levels === 0 ? (
        <Button
          compact
          variant="plain"
          icon="subdirectory-arrow-right"
          label={t('deeper')}
          spokenLabel={`${t('deeper')}: ${looks.of(step).name}`}
          onPress={() => onFollow(step)}
          className="-mb-2 self-start px-2"
        />
      ) : (
        first && <View role="list">{step.branches.map(branch)}</View>
      )}
    </>
  );
}
