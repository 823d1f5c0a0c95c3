import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { TileGrid } from '@/components/ui/tile-grid';
import { tones } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useTexts } from '@/hooks/use-texts';
import { stateTexts } from '@/locales/states';
import { chosenStates } from '@shared/contracts/chosen-states';
import type { ChosenState } from '@shared/contracts/presence';
import { memo } from 'react';
import { View } from 'react-native';
import { stateLooks } from './state-looks';

interface Props {
  value: ChosenState;
  onChange: (state: ChosenState) => unknown;
}

const StateButton = memo(function StateButton({ value, chosen, onChange }: Props & { chosen: boolean }) {
  const t = useTexts(stateTexts);
  const colors = useColors();
  const { tone, icon } = stateLooks[value];
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(value)}
      style={chosen ? { borderColor: colors[tone] } : undefined}
      className={cn(
        'grow gap-2.5 rounded-[14px]',
        chosen ? ['border-2 p-[11px]', tones[tone].tint] : 'border border-border bg-surface p-3',
      )}
    >
      <View className="flex-row items-start justify-between">
        <View
          className={cn('h-9 w-9 items-center justify-center rounded-[10px]', tones[tone][chosen ? 'solid' : 'tint'])}
        >
          <Icon name={icon} tone={chosen ? tones[tone].onSolid : tone} size={22} />
        </View>
        {chosen && <Icon name="done" tone={tone} />}
      </View>
      <Text variant="name" tone={chosen ? tone : 'foreground'} numberOfLines={1} adjustsFontSizeToFit className="-mr-2">
        {t(value)}
      </Text>
    </Touchable>
  );
});

export function StateButtons({ value, onChange }: Props) {
  const t = useTexts(stateTexts);
  const change = useStableCallback(onChange);
  return (
    <View role="radiogroup" aria-label={t('state')}>
      <TileGrid>
        {chosenStates.map((state) => (
          <StateButton key={state} value={state} chosen={state === value} onChange={change} />
        ))}
      </TileGrid>
    </View>
  );
}
