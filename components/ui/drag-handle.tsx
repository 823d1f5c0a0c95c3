import type { DragProps } from './pan-area';
import { useLateParts } from './use-late-parts';

export function DragHandle(props: DragProps) {
  const { PanArea } = useLateParts();
  return PanArea ? <PanArea {...props} /> : props.children;
}
