import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHeld } from '@/hooks/use-held';
import { useWide } from '@/hooks/use-wide';
import { EmptyState } from './empty-state';
import type { IconName } from './icon';

/** True inside the detail pane, whose header closes it instead of going back. */
export const BesideListContext = createContext(false);

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** Fills the detail pane while nothing is chosen. Left out while there is nothing to choose. */
  hint?: string;
  icon: IconName;
}

/** A list with its detail beside it on a desk, and the list alone on a phone. */
export function SplitView({ list, detail, hint, icon }: Props) {
  const wide = useWide();
  // A window that is narrowed only hides the detail, so that a half-filled form is still there when it is widened.
  const pane = useHeld(wide ? detail : null, !wide);
  return (
    <View className="flex-1 flex-row bg-background">
      <View className={wide ? 'w-2/5 min-w-[360px] max-w-[460px] border-r border-border' : 'flex-1'}>{list}</View>
      {(wide || Boolean(pane)) && (
        <View className={wide ? 'flex-1' : 'hidden'}>
          <BesideListContext value>
            {pane || (hint ? <EmptyState icon={icon} tone="muted" message={hint} /> : null)}
          </BesideListContext>
        </View>
      )}
    </View>
  );
}
