import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { morePages, type ScrollEvent } from '@/components/ui/more-pages';
import { SectionLabel } from '@/components/ui/section-label';
import { withKeyboard } from '@/components/ui/with-keyboard';
import { useCallerName } from '@/hooks/use-caller-name';
import { useFormat } from '@/hooks/use-format';
import type { useLog } from '@/hooks/use-log';
import { useTexts } from '@/hooks/use-texts';
import { useToday } from '@/hooks/use-today';
import { layOutDays, type LogLine } from '@/lib/log/day-groups';
import { logTexts } from '@/locales/log';
import type { CallRecord } from '@shared/contracts/call-records';
import { CallRow } from './call-row';
import { useFling } from './use-fling';

interface Props {
  calls: CallRecord[];
  query: ReturnType<typeof useLog>;
  selectedId?: string;
  onOpen: (id: string) => unknown;
}

const endOf = (call: CallRecord) => call.endedAt ?? '';
const latestEnd = (calls: CallRecord[]) => calls.map(endOf).reduce((a, b) => (a > b ? a : b), '');

/** Each line knows its own height. The list's usual view around it would be redrawn at every step of a scroll. */
const BareCell = ({ children }: { children: ReactNode }) => children;

const DayHeading = memo(function DayHeading({ day, height }: { day: string; height: number }) {
  const f = useFormat();
  useToday();
  return (
    <View style={{ height }} className="justify-end border-b border-border bg-background px-4 pb-1.5">
      <SectionLabel className="pt-0">{f.dayHeading(day)}</SectionLabel>
    </View>
  );
});

export function CallList({ calls, query, selectedId, onOpen }: Props) {
  const t = useTexts(logTexts);
  const f = useFormat();
  const nameOf = useCallerName();
  const fling = useFling();
  const { middle, reach } = fling.legible;
  const list = useRef<FlatList<LogLine>>(null);
  const textScale = Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  // Set while the reader is away from the top. Calls that end after it wait, so that nothing moves under their eyes.
  const [heldAfter, setHeldAfter] = useState<string | null>(null);

  const shown = useMemo(
    () => (heldAfter ? calls.filter((call) => endOf(call) <= heldAfter) : calls),
    [calls, heldAfter],
  );
  const lines = useMemo(
    () => layOutDays(shown, f, { heading: Math.ceil(18 + 14 * textScale), call: Math.ceil(26 + 42 * textScale) }),
    [shown, f, textScale],
  );
  const headings = useMemo(() => lines.flatMap(({ call, index }) => (call ? [] : index)), [lines]);

  const renderItem = useCallback(
    ({ item: { call, day, offset, length } }: { item: LogLine }) =>
      call ? (
        <CallRow
          call={call}
          height={length}
          selected={call.id === selectedId}
          legible={Math.abs(offset - middle) < reach}
          nameOf={nameOf}
          onOpen={onOpen}
        />
      ) : (
        <DayHeading day={day} height={length} />
      ),
    [selectedId, middle, reach, nameOf, onOpen],
  );

  const endless = morePages(query);

  function onScroll(event: ScrollEvent) {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    endless.onScroll(event);
    // A list that is hidden behind another page reports that it is at the top.
    if (layoutMeasurement.height === 0) return;
    fling.onScroll(event);
    setHeldAfter(contentOffset.y < 8 ? null : (heldAfter ?? latestEnd(calls)));
  }

  const waiting = calls.length - shown.length;
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        data={lines}
        renderItem={renderItem}
        CellRendererComponent={BareCell}
        getItemLayout={(data, index) => data?.[index] ?? { index, offset: 0, length: 0 }}
        stickyHeaderIndices={headings}
        // Android crashes when it clips a list whose sticky headings change.
        removeClippedSubviews={false}
        initialNumToRender={14}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={10}
        windowSize={reach ? 5 : 3}
        // A browser would follow the spinner at the end past each page that arrives, and so fetch them all.
        contentContainerClassName="web:[overflow-anchor:none]"
        {...withKeyboard}
        {...endless}
        onScroll={onScroll}
        scrollEventThrottle={16}
      />
      {waiting > 0 && (
        <Button
          compact
          icon="arrow-upward"
          label={t('newCalls', { count: waiting })}
          onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          className="absolute top-2 z-20 self-center rounded-full"
        />
      )}
    </View>
  );
}
