import { memo } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Text } from './text';
import { tones, type Tone } from './tones';
import { Touchable } from './touchable';

const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
] as const;

type Key = (typeof rows)[number][number];

const lettersByDigit = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

export const flatKeyWidth = 80;

interface KeyState {
  /** Under the key. */
  caption?: string;
  tone?: Tone;
  /** For screen readers, instead of the digit. */
  label?: string;
  disabled?: boolean;
}

interface Props {
  onPress: (key: Key) => unknown;
  onLongPress?: (key: Key) => unknown;
  size?: number;
  /** For little height: the keys are wider than their size, and the rows close together. */
  flat?: boolean;
  /** Shows a phone's letters, and the plus on 0. */
  letters?: boolean;
  keyState?: (key: Key) => KeyState | undefined;
}

export const Keypad = memo(function Keypad({ onPress, onLongPress, size = 80, flat, letters, keyState }: Props) {
  const captioned = rows.flat().some((key) => keyState?.(key)?.caption);
  const fontSize = size * (flat ? 0.52 : 0.4);

  function drawKey(key: Key) {
    const { caption, tone, label = key, disabled } = keyState?.(key) ?? {};
    return (
      <View key={key} className={cn('items-center gap-1', captioned && 'max-w-28 flex-1')}>
        <Touchable
          haptic
          label={label}
          disabled={disabled}
          onPress={() => onPress(key)}
          onLongPress={onLongPress && (() => onLongPress(key))}
          style={{ width: flat ? flatKeyWidth : size, height: size }}
          className={cn(
            'items-center justify-center rounded-full border',
            tone ? [tones[tone].tint, tones[tone].border] : 'border-border bg-surface',
          )}
        >
          <Text
            tone={tone}
            allowFontScaling={false}
            className={tone ? 'font-semibold' : 'font-light'}
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {key}
          </Text>
          {letters && /\d/.test(key) && (
            <Text
              tone="muted"
              allowFontScaling={false}
              className="h-3 font-semibold text-[10px] leading-[12px] tracking-[1.2px]"
            >
              {lettersByDigit[Number(key)]}
            </Text>
          )}
        </Touchable>
        {captioned && (
          <Text variant="caption" tone={tone} numberOfLines={1} className="min-h-4 max-w-full font-semibold">
            {caption}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View className={flat ? 'gap-1' : captioned ? 'gap-2' : 'gap-3'}>
      {rows.map((row) => (
        <View key={row[0]} className="flex-row justify-center gap-3">
          {row.map(drawKey)}
        </View>
      ))}
    </View>
  );
});
