import type { ReactNode } from 'react';
import { cn } from './cn';
import { Text } from './text';

export function SectionLabel({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Text
      level={2}
      tone="muted"
      className={cn('px-1 pt-3 font-bold text-[11px] uppercase leading-[14px] tracking-[0.8px]', className)}
    >
      {children}
    </Text>
  );
}
