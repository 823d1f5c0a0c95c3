import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScrollEvent } from '@/components/ui/more-pages';

/** Nobody can read a list that moves faster. */
const flingPxPerMs = 5;
const settleMs = 150;
/** About three rows, counting both directions. */
const spreadPxPerFrame = 100;
const screensDrawn = 3;

const everywhere = { middle: 0, reach: Infinity };
const nowhere = { middle: 0, reach: 0 };

/**
 * The part of a list whose rows are worth drawing in full. That is none of it during a fling, which whole rows could
 * not keep up with. Afterwards it spreads from the middle of the screen.
 */
export function useFling() {
  const { height } = useWindowDimensions();
  const [legible, setLegible] = useState(everywhere);
  const latest = useRef({ middle: 0, at: 0 });
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (legible === everywhere || legible === nowhere) return;
    const reach = legible.reach + spreadPxPerFrame;
    const wider = reach > height * screensDrawn ? everywhere : { middle: latest.current.middle, reach };
    // A new fling may have begun earlier in the same frame.
    const frame = requestAnimationFrame(() => setLegible((present) => (present === legible ? wider : present)));
    return () => cancelAnimationFrame(frame);
  }, [legible, height]);

  function onScroll({ timeStamp, nativeEvent: { contentOffset, layoutMeasurement } }: ScrollEvent) {
    const middle = contentOffset.y + layoutMeasurement.height / 2;
    const speed = Math.abs(middle - latest.current.middle) / (timeStamp - latest.current.at);
    latest.current = { middle, at: timeStamp };
    if (speed > flingPxPerMs) {
      setLegible(nowhere);
      clearTimeout(settling.current);
      settling.current = setTimeout(() => setLegible({ middle, reach: 0 }), settleMs);
    }
  }

  return { legible, onScroll };
}
