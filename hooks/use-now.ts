import { useEffect, useState } from 'react';
import { useServices } from './use-services';

/** The server's time in milliseconds, renewed at this interval. */
export function useNow(intervalMs = 1000) {
  const { link } = useServices();
  const [now, setNow] = useState(link.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(link.now()), intervalMs);
    return () => clearInterval(timer);
  }, [link, intervalMs]);
  useEffect(() => link.subscribe('ready', () => setNow(link.now())), [link]);
  return now;
}
