import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` under one identity, so that the rows it is handed to are not redrawn. */
export function useStableCallback<Values extends unknown[]>(handler: (...values: Values) => unknown) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...values: Values) => latest.current(...values), []);
}
