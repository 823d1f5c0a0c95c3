import { createStore } from 'zustand';
import type { Session } from '@/lib/auth/session';
import { closeCodes, eventsPath, heartbeatMs, type SocketEvent } from '@shared/contracts/events';

export type EventType = SocketEvent['type'];
export type EventOf<Type extends EventType> = SocketEvent & { type: Type };

const silenceLimitMs = heartbeatMs * 2 + 2000;
const longestRetryMs = 8000;

/** The socket that brings live events, and with it the app's knowledge of being online. */
export function createLink(baseUrl: string, session: Session) {
  const store = createStore(() => ({ online: true }));
  const listeners = new Set<(event: SocketEvent) => void>();
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let failures = 0;
  let lastHeard = 0;
  let clockOffsetMs = 0;

  // What one member's services listened to must not hear the next member's events.
  session.store.subscribe(({ account }) => account ?? listeners.clear());

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    if (running) timer = setTimeout(action, ms);
  }

  function drop() {
    clearTimeout(timer);
    const old = socket;
    socket = null;
    // Browsers warn of a socket closed while it connects. That one closes as it opens.
    if (old?.readyState === WebSocket.OPEN) old.close();
  }

  function lose() {
    drop();
    store.setState({ online: !running });
    // The random part keeps a thousand devices from coming back in the same instant.
    after(Math.min(longestRetryMs, 500 * 2 ** failures++) * (0.5 + Math.random() / 2), connect);
  }

  function receive(event: SocketEvent) {
    lastHeard = Date.now();
    after(silenceLimitMs, lose);
    if (event.type === 'ready' || event.type === 'heartbeat') clockOffsetMs = Date.parse(event.at) - lastHeard;
    if (event.type === 'ready') store.setState({ online: true });
    // Only a link that has lasted earns a quick retry.
    if (event.type === 'heartbeat') failures = 0;
    for (const listener of [...listeners]) listener(event);
  }

  function connect(justRefreshed = false) {
    if (!running) return;
    drop();
    const accessToken = session.accessToken();
    const own = (socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + eventsPath));
    let mayRefresh = !justRefreshed;
    after(heartbeatMs, lose);
    own.onopen = () => (own === socket ? own.send(JSON.stringify({ accessToken })) : own.close());
    own.onmessage = ({ data }) => {
      mayRefresh = true;
      if (own === socket) receive(JSON.parse(data));
    };
    // A close follows every error.
    own.onerror = () => {};
    own.onclose = ({ code }) => {
      if (own !== socket) return;
      if (code === closeCodes.licence) session.setRefusal('licence');
      if (code === closeCodes.not_member) session.setRefusal('not_member');
      if (code !== closeCodes.unauthenticated || !mayRefresh) return lose();
      drop();
      session.refresh(accessToken).then((renewed) => renewed && connect(true), lose);
    };
  }

  return {
    store,
    /** Keeps the socket open until the returned function is called. */
    start() {
      running = true;
      failures = 0;
      connect();
      return () => {
        running = false;
        drop();
        store.setState({ online: true });
      };
    },
    /** The server's time, since the device's clock can be off. */
    now: () => Date.now() + clockOffsetMs,
    /** Until the first attempt has come to something. */
    isOpening: () => lastHeard === 0 && failures === 0,
    reconnect: () => connect(),
    /** After a sleep the socket can look open and be dead. */
    wake() {
      if (!socket || Date.now() - lastHeard > heartbeatMs * 1.2) connect();
    },
    /** A request found no server, so the socket has to prove itself again. */
    doubt() {
      if (socket) lose();
    },
    subscribe<Type extends EventType>(type: Type, listener: (event: EventOf<Type>) => unknown) {
      const filtered = (event: SocketEvent) => event.type === type && listener(event as EventOf<Type>);
      listeners.add(filtered);
      return () => void listeners.delete(filtered);
    },
  };
}
