import { useEffect, useRef, useState } from 'react';
import { TargetSheet } from '@/components/routing/target-sheet';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { Keypad } from '@/components/ui/keypad';
import { Text } from '@/components/ui/text';
import { editorPages } from '@/hooks/use-in-place';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import type { Digit, MenuOption } from '@shared/contracts/menus';
import type { TargetType } from '@shared/contracts/targets';
import { inSpokenOrder } from '@shared/routing/greeting';
import { PresentChoice } from './present-choice';
import { actionLooks, useKeyLooks } from './use-key-looks';

interface Props {
  value: MenuOption[];
  onChange: (options: MenuOption[]) => unknown;
  error?: string;
  isFaulty: (index: number) => boolean;
  menuId?: string;
}

export function MenuKeypad({ value: options, onChange, error, isFaulty, menuId }: Props) {
  const t = useTexts(menuTexts);
  const navigate = useNavigate();
  const lookOf = useKeyLooks();
  const [digit, setDigit] = useState<Digit | null>(null);
  const optionAt = (key: Digit | null) => options.find((option) => option.digit === key);
  const chosen = optionAt(digit);

  // A target that is made in place arrives long after its sheet has closed.
  const latest = useRef(options);
  useEffect(() => void (latest.current = options), [options]);

  function assign(key: Digit, ...given: MenuOption[]) {
    setDigit(null);
    onChange(inSpokenOrder([...latest.current.filter((option) => option.digit !== key), ...given]));
  }

  function edit(type: TargetType, id: string) {
    setDigit(null);
    navigate.open(editorPages[type], { id });
  }

  function keyState(key: Digit) {
    const option = optionAt(key);
    const title = t('key', { digit: key });
    // A blank caption keeps the keys from moving when the first one gets a target.
    if (!option) return { caption: ' ', label: `${title}: ${t('unused')}` };
    const { name, tone } = lookOf(option);
    return {
      caption: name,
      tone: isFaulty(options.indexOf(option)) ? 'danger' : tone,
      label: `${title}: ${name}`,
    } as const;
  }

  return (
    <>
      <FieldError error={error} />
      <Card className="gap-3 bg-background px-2 pb-2">
        <Text variant="detail" className="text-center">
          {t('keysHint')}
        </Text>
        <Keypad size={52} onPress={setDigit} keyState={keyState} />
      </Card>
      {digit && (
        <TargetSheet
          title={t('key', { digit })}
          value={chosen?.targetId}
          exceptId={menuId}
          onChoose={({ type, id }) => assign(digit, { digit, targetType: type, targetId: id })}
          onClose={() => setDigit(null)}
          header={
            <>
              {chosen && <PresentChoice option={chosen} onEdit={edit} onClear={() => assign(digit)} />}
              <ChipRow>
                {(['repeat', 'back'] as const).map((targetType) => (
                  <Chip
                    key={targetType}
                    icon={actionLooks[targetType].icon}
                    label={t(targetType)}
                    selected={chosen?.targetType === targetType}
                    onPress={() => assign(digit, { digit, targetType, targetId: null })}
                  />
                ))}
              </ChipRow>
            </>
          }
        />
      )}
    </>
  );
}
