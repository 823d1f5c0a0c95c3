import { useState } from 'react';
import { useMemberService } from '@/hooks/use-member-service';
import { defineMemberService } from '@/lib/auth/member-scope';
import type { SlidingPanel } from './sliding-panel';

const download = defineMemberService(() => {
  const arrived: { SlidingPanel?: typeof SlidingPanel } = {};
  import('./sliding-panel').then(
    (panel) => (arrived.SlidingPanel = panel.SlidingPanel),
    () => {},
  );
  return arrived;
});

/**
 * Gestures and animation are a quarter of the browser app, so they are fetched only once the first screen shows.
 * A sheet that opens before they have come does without them, and never waits.
 */
export function useSlidingPanel() {
  const arrived = useMemberService(download);
  return useState({ ...arrived })[0];
}
