import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { SectionLabel } from './section-label';

interface Props {
  label?: string;
  /** May run far past the screen, so a browser lays out and paints only the rows near it. */
  long?: boolean;
  children: ReactNode;
}

const onlyWhenNear = 'web:[contain-intrinsic-size:auto_64px] web:[content-visibility:auto]';

/** Rows on one card, with hairlines between them. */
export function RowGroup({ label, long, children }: Props) {
  return (
    <View className="gap-2">
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View className="overflow-hidden rounded-2xl border border-border bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row) => (
            // Pulled up by its own line, so that neither the first row nor an empty one shows one.
            <View key={row.key} className={cn('-mt-px border-t border-border', long && onlyWhenNear)}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}
