import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/components/ui/cn';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { signInTexts } from '@/locales/sign-in';

const ringSizes = [1.9, 5.2, 7.4, 10];

/** The mark, ringing. */
function Brand({ size }: { size: number }) {
  const t = useTexts(signInTexts);
  return (
    <View className="items-center px-6 pb-10 pt-14">
      <View className="items-center justify-center" style={{ marginBottom: size * 0.62 }}>
        {ringSizes.map((times, index) => (
          <View
            key={times}
            className={cn('absolute rounded-full', index === 0 ? 'bg-on-solid/10' : 'border border-on-solid/20')}
            style={{ width: size * times, height: size * times, opacity: 1 - index * 0.2 }}
          />
        ))}
        <Logo inverted size={size} />
      </View>
      <Text variant="display" tone="on-solid">
        Luuri
      </Text>
      <Text tone="on-solid" className="mt-1 text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}

function SmallBrand() {
  return (
    <View className="flex-row items-center gap-3 py-5">
      <Logo inverted size={44} />
      <Text variant="display" tone="on-solid">
        Luuri
      </Text>
    </View>
  );
}

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The screens before the app proper: the brand on blue, with the task under it or, on a desk, beside it. */
export function BrandLayout({ title, message, children }: Props) {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const short = useWindowDimensions().height < 700;
  const typing = useKeyboardShown();
  return (
    <ScrollView role="main" bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <StatusBar style="light" />
      <View className={cn('grow overflow-hidden bg-primary-solid', wide && 'flex-row')}>
        <View
          className={cn('min-h-6 items-center justify-center', wide ? 'flex-1' : 'grow')}
          style={{ paddingTop: insets.top }}
        >
          {wide || !(typing || short) ? <Brand size={wide ? 104 : 72} /> : <SmallBrand />}
        </View>
        <View
          className={cn('justify-center bg-background', wide ? 'flex-1' : 'rounded-t-[28px]')}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="w-full max-w-[440px] gap-4 self-center px-6 py-8">
            <View className="mb-1 gap-1.5">
              <Text variant="figure" level={1}>
                {title}
              </Text>
              <Text tone="muted">{message}</Text>
            </View>
            {children}
          </View>
        </View>
      </View>
    </ScrollView>
  );
}
