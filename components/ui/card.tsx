import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Touchable } from './touchable';

interface Props {
  onPress?: () => unknown;
  label?: string;
  selected?: boolean;
  disabled?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ selected, className, children, ...press }: Props) {
  const look = cn('rounded-[14px] border bg-surface p-3.5', selected ? 'border-primary' : 'border-border', className);
  return press.onPress ? (
    <Touchable {...press} aria-current={selected} className={look}>
      {children}
    </Touchable>
  ) : (
    <View className={look}>{children}</View>
  );
}
