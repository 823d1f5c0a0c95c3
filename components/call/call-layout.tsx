import { cn } from '@/components/ui/cn';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useLargeText } from '@/hooks/use-large-text';
import { useSideways } from '@/hooks/use-sideways';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Whether the window is too low for the call screens' full sizes, at the size that its text has. */
export function useLowWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height < 440 + 300 * Math.max(1, fontScale);
}

interface Props {
  controls: ReactNode;
  /** Above the controls, or first of the details where it could push a control out of the window. */
  notice: ReactNode;
  /** Sets the details on a panel, with this along its top. */
  panelHeader?: ReactNode;
  children: ReactNode;
}

/** The details scroll if they must, and the controls stay under the thumb. */
export function CallLayout({ controls, notice, panelHeader, children }: Props) {
  const low = useLowWindow();
  const sideways = useSideways();
  const noticeScrolls = useLargeText() || sideways;
  return (
    <View
      className={cn(
        'max-h-[820px] w-full flex-1 self-center web:my-auto',
        sideways ? 'max-w-[800px] flex-row' : 'max-w-[440px]',
      )}
    >
      <View className={cn('flex-1', Boolean(panelHeader) && 'm-2 overflow-hidden rounded-[32px] bg-surface')}>
        {panelHeader}
        <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-4 px-5 pb-3">
          {noticeScrolls && notice ? <View className="self-stretch">{notice}</View> : null}
          {children}
        </ScrollView>
      </View>
      <DoubleTapGuard
        className={cn(low ? 'gap-3 px-4 pb-4 pt-2' : 'gap-7 px-5 pb-9 pt-5', sideways && 'w-80 justify-center')}
      >
        {!noticeScrolls && notice}
        {controls}
      </DoubleTapGuard>
    </View>
  );
}
