import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { ComponentProps } from 'react';

/** Its own component, so that the tick redraws nothing else. */
export function Elapsed({ since, ...look }: { since: string } & ComponentProps<typeof Text>) {
  const f = useFormat();
  const now = useNow(1000);
  return (
    <Text tabular role="timer" {...look}>
      {f.timer(Math.max(0, Math.floor((now - Date.parse(since)) / 1000)))}
    </Text>
  );
}
