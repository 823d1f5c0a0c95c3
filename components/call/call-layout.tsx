import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Whether the window is too low for the call screens' full sizes. */
export const useLowWindow = () => useWindowDimensions().height < 740;

/** The details scroll if they must, and the controls stay under the thumb. */
export function CallLayout({ controls, children }: { controls: ReactNode; children: ReactNode }) {
  const low = useLowWindow();
  return (
    <View className="max-h-[820px] w-full max-w-[440px] flex-1 self-center web:my-auto">
      <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-4 px-5 pb-3">
        {children}
      </ScrollView>
      <View className={low ? 'gap-3 px-4 pb-4 pt-2' : 'gap-7 px-5 pb-9 pt-3'}>{controls}</View>
    </View>
  );
}
