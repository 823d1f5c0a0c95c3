import { useEffect, useEffectEvent } from 'react';
import type { EventOf, EventType } from '@/lib/live/link';
import { useServices } from './use-services';

export function useSocketEvent<Type extends EventType>(type: Type, listener: (event: EventOf<Type>) => unknown) {
  const { link } = useServices();
  const onEvent = useEffectEvent(listener);
  useEffect(() => link.subscribe(type, (event) => onEvent(event)), [link, type]);
}
