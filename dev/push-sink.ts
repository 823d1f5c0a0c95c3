import { EventEmitter } from 'node:events';
import type { PushSender, RingPush } from '../server/push/push-sender';

export interface PushSink extends PushSender {
  /** Oldest first. */
  pushes: (RingPush & { sentAt: number })[];
  /** Tokens to report as belonging to no device any more. */
  deadTokens: Set<string>;
  onPush(listener: () => void): void;
}

/** Keeps pushes in place of sending them. */
export function createPushSink(): PushSink {
  const pushes: PushSink['pushes'] = [];
  const deadTokens = new Set<string>();
  const arrivals = new EventEmitter<{ push: [] }>();
  return {
    pushes,
    deadTokens,
    onPush: (listener) => void arrivals.on('push', listener),
    async send(sent) {
      pushes.push(...sent.map((push) => ({ ...push, sentAt: Date.now() })));
      arrivals.emit('push');
      return sent.map(({ deviceToken }) => deviceToken).filter((token) => deadTokens.has(token));
    },
  };
}
