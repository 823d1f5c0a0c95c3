import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Lets rows of one height be dragged to another place, while the others step aside. */
export function useDragOrder(count: number, move: (from: number, to: number) => void) {
  const [rowHeight, setRowHeight] = useState(1);
  const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);

  const withinList = (from: number, distance: number) =>
    Math.max(-from * rowHeight, Math.min(distance, (count - 1 - from) * rowHeight));
  const placeAfter = (from: number, distance: number) => from + Math.round(withinList(from, distance) / rowHeight);

  function offsetOf(index: number) {
    if (!drag) return 0;
    const { from, distance } = drag;
    const to = placeAfter(from, distance);
    if (index === from) return withinList(from, distance);
    if (from < index && index <= to) return -rowHeight;
    return to <= index && index < from ? rowHeight : 0;
  }

  return (index: number) => ({
    lifted: drag?.from === index,
    offset: offsetOf(index),
    // A page that is covered by another measures as nothing in a browser.
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setRowHeight(nativeEvent.layout.height || rowHeight),
    onDrag: (distance: number | null) => setDrag(distance === null ? null : { from: index, distance }),
    onDrop: (distance: number) => move(index, placeAfter(index, distance)),
  });
}
