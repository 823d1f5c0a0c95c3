import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { ShowMore } from '@/components/ui/show-more';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useTexts } from '@/hooks/use-texts';
import { reportTexts } from '@/locales/reports';

interface Column<Key> {
  key: Key;
  label: string;
  write: (value: number) => string;
}

interface Props<Key, Row> {
  /** The heading over the names. */
  nameLabel: string;
  /** The first is the order to begin with. */
  columns: [Column<Key>, ...Column<Key>[]];
  rows: Row[];
  idOf: (row: Row) => string;
  onOpen: (id: string) => unknown;
}

const firstRows = 10;
const moreRows = 50;
const columnWidth = 70;
const nameWidth = 110;

export function SortableTable<Key extends string, Row extends Record<Key, number> & { name: string }>(
  props: Props<Key, Row>,
) {
  const { nameLabel, columns, rows, idOf, onOpen } = props;
  const t = useTexts(reportTexts);
  const { locale } = useFormat();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [count, setCount] = useState(firstRows);
  /** By name when `key` is null. */
  const [order, setOrder] = useState<{ key: Key | null; rising: boolean }>({ key: columns[0].key, rising: false });

  // Where the names would be squeezed, each gets a line of its own above its figures.
  const stacked = width - 30 < (nameWidth + columns.length * columnWidth) * window.fontScale;
  const nameCell = stacked ? 'w-full' : 'flex-[2]';
  const figureCell = useLargeText() ? 'w-1/2' : 'flex-1';
  const { compare } = new Intl.Collator(locale);
  const sorted = [...rows].sort(
    (a, b) => (order.key ? a[order.key] - b[order.key] : compare(a.name, b.name)) * (order.rising ? 1 : -1),
  );

  function heading(key: Key | null, label: string) {
    const active = order.key === key;
    return (
      <Touchable
        key={key}
        label={t(active ? (order.rising ? 'sortedRising' : 'sortedFalling') : 'sortBy', { name: label })}
        onPress={() => setOrder({ key, rising: active ? !order.rising : key === null })}
        className={cn(
          'flex-row items-center',
          key ? [figureCell, !stacked && 'justify-end'] : cn(nameCell, stacked && '-mb-3'),
        )}
      >
        <Text variant="caption" tone={active ? 'primary' : undefined} className="font-semibold text-[11px]">
          {label}
        </Text>
        {active && <Icon name={order.rising ? 'arrow-upward' : 'arrow-downward'} tone="primary" size={12} />}
      </Touchable>
    );
  }

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Card className="overflow-hidden p-0">
        <View className="flex-row flex-wrap px-3.5">
          {heading(null, nameLabel)}
          {columns.map(({ key, label }) => heading(key, label))}
        </View>
        {sorted.slice(0, count).map((row) => (
          <Touchable
            key={idOf(row)}
            label={[row.name, ...columns.map(({ key, label, write }) => `${label} ${write(row[key])}`)].join(', ')}
            onPress={() => onOpen(idOf(row))}
            className="flex-row flex-wrap items-center gap-y-1 border-t border-border px-3.5 py-3 web:hover:bg-muted/5"
          >
            <Text variant="label" numberOfLines={2} className={nameCell}>
              {row.name}
            </Text>
            {columns.map(({ key, write }) => (
              <Text
                key={key}
                variant="detail"
                tone="foreground"
                tabular
                className={cn(figureCell, !stacked && 'text-right', key === order.key && 'font-semibold')}
              >
                {write(row[key])}
              </Text>
            ))}
          </Touchable>
        ))}
        {rows.length === 0 && (
          <Text variant="detail" className="border-t border-border p-3.5 text-center">
            {t('noRows')}
          </Text>
        )}
        <ShowMore
          rest={rows.length - count}
          onPress={() => setCount(count + moreRows)}
          className="rounded-none border-t border-border"
        />
      </Card>
    </View>
  );
}
