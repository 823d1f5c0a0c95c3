import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { doubleTapMs } from '@/hooks/use-single-tap';

interface Props {
  /** For content that is mounted before it shows. */
  shown?: boolean;
  className?: string;
  children: ReactNode;
}

/** Lets no touch through just after it appears, when the second half of a double tap would land on it. Keys still work. */
export function DoubleTapGuard({ shown = true, className, children }: Props) {
  const [settled, setSettled] = useState(false);
  if (settled && !shown) setSettled(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setSettled(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    // A phone would otherwise drop this view once it lets touches through, and a field inside would lose the focus.
    <View collapsable={false} className={className} style={{ pointerEvents: settled ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}
