import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './section-label';

/** Rows on one card, with hairlines between them. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View className="overflow-hidden rounded-2xl border border-border bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row) => (
            // Pulled up by its own line, so that neither the first row nor an empty one shows one.
            <View key={row.key} className="-mt-px border-t border-border">
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}
