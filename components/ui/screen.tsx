import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from './cn';
import { Header, type HeaderProps } from './header';
import { withKeyboard } from './with-keyboard';

interface Props extends HeaderProps {
  /** Off for a screen that brings its own list, which then gets no padding. */
  scroll?: boolean;
  /** Lets dashboards and tables spread further on a desk. */
  wide?: boolean;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The app's frame keeps it clear of the system's bars and the keyboard. */
export function Screen({ scroll = true, wide, footer, children, ...header }: Props) {
  const column = cn('w-full self-center', wide ? 'max-w-[1160px]' : 'max-w-[760px]');
  return (
    <View className="flex-1 bg-background">
      <Header {...header} className={column} />
      {scroll ? (
        <ScrollView tabIndex={0} {...withKeyboard} contentContainerClassName="grow">
          <View className={cn(column, 'grow gap-3 p-4 pb-8')}>{children}</View>
        </ScrollView>
      ) : (
        <View className={cn(column, 'flex-1')}>{children}</View>
      )}
      {footer ? (
        <View className="border-t border-border">
          <View className={cn(column, 'gap-2 px-4 py-3')}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
