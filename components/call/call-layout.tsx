import { cn } from '@/components/ui/cn';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Whether the window is too low for the call screens' full sizes. */
export const useLowWindow = () => useWindowDimensions().height < 740;

interface Props {
  controls: ReactNode;
  /** Sets the details on a panel, with this along its top. */
  panelHeader?: ReactNode;
  children: ReactNode;
}

/** The details scroll if they must, and the controls stay under the thumb. */
export function CallLayout({ controls, panelHeader, children }: Props) {
  const low = useLowWindow();
  return (
    <View className="max-h-[820px] w-full max-w-[440px] flex-1 self-center web:my-auto">
      <View className={cn('flex-1', Boolean(panelHeader) && 'm-2 overflow-hidden rounded-[32px] bg-surface')}>
        {panelHeader}
        <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-4 px-5 pb-3">
          {children}
        </ScrollView>
      </View>
      <DoubleTapGuard className={low ? 'gap-3 px-4 pb-4 pt-2' : 'gap-7 px-5 pb-9 pt-5'}>{controls}</DoubleTapGuard>
    </View>
  );
}
