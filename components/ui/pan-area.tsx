import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface DragProps {
  /** How far down it has been dragged, and null when the drag is over. */
  onDrag: (distance: number | null) => void;
  onDrop: (distance: number) => void;
  children: ReactElement;
}

export function PanArea({ onDrag, onDrop, children }: DragProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, dropped) => dropped && onDrop(translationY))
    .onFinalize(() => onDrag(null));
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
