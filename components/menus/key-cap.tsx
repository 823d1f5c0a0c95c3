import { View } from 'react-native';
import { cn } from '@/components/ui/cn';
import { Text } from '@/components/ui/text';
import { tones, type Tone } from '@/components/ui/tones';

export function KeyCap({ digit, tone }: { digit: string; tone: Tone }) {
  return (
    <View
      className={cn('h-6 w-6 items-center justify-center rounded-full border', tones[tone].tint, tones[tone].border)}
    >
      <Text
        variant="label"
        tone={tone}
        allowFontScaling={false}
        className={cn(digit === '*' && 'top-1 text-[20px] leading-[22px]')}
      >
        {digit}
      </Text>
    </View>
  );
}
