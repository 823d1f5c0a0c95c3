import type { Logger } from 'pino';
import { WebSocket } from 'ws';
import { ariTimeoutMs, type AriClient } from './ari-client';
import { eventTypes, type AriEvent } from './ari-types';
import { application } from './names';

const reconnectMs = 500;
const closingMs = 500;
const heartbeatMs = 1000;
const mostMissedBeats = 5;

interface AriListener {
  connected(): void;
  disconnected(): void;
  received(event: AriEvent): Promise<void>;
}

/** Keeps Asterisk's event socket open until the returned function is called. */
export function followEvents(ari: AriClient, listener: AriListener, log: Logger): () => Promise<void> {
  // A dialled line joins the application only when answered, so its earlier events need `subscribeAll`.
  const url = `${ari.origin}/ari/events?app=${application}&subscribeAll=true`;
  let socket: WebSocket;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  let failureLogged = false;

  function open() {
    let heartbeat: NodeJS.Timeout | undefined;
    let missedBeats = 0;

    // An event sent round through Asterisk, unlike a ping, also shows that the application is still this socket's.
    function beat() {
      if (++missedBeats > mostMissedBeats) return socket.terminate();
      ari.post('/events/user/heartbeat', { application }).catch((err) => log.debug({ err }, 'Heartbeat failed'));
    }

    socket = new WebSocket(url, { headers: { authorization: ari.authorization }, handshakeTimeout: ariTimeoutMs });
    socket.on('open', () => {
      failureLogged = false;
      heartbeat = setInterval(beat, heartbeatMs);
      ari
        .put(`/applications/${application}/eventFilter`, { allowed: eventTypes.map((type) => ({ type })) })
        .catch((err) => log.debug({ err }, 'Asterisk will send events that are not needed'));
      log.info('Connected to Asterisk');
      listener.connected();
    });
    socket.on('message', async (message) => {
      missedBeats = 0;
      try {
        const event = JSON.parse(message.toString()) as AriEvent;
        // Another server has connected, and this socket would never get an event again.
        if (event.type === 'ApplicationReplaced') socket.terminate();
        else if (!stopped) await listener.received(event);
      } catch (err) {
        log.error({ err }, 'An event from Asterisk was not handled');
      }
    });
    socket.on('error', (err) => {
      if (!failureLogged && !stopped) log.warn({ err }, 'Cannot connect to Asterisk');
      failureLogged = true;
    });
    socket.on('close', () => {
      clearInterval(heartbeat);
      if (stopped) return;
      retry = setTimeout(open, reconnectMs);
      if (!heartbeat) return;
      log.warn('Lost the connection to Asterisk');
      listener.disconnected();
    });
  }

  open();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    if (socket.readyState === WebSocket.CLOSED) return;
    const impatience = setTimeout(() => socket.terminate(), closingMs);
    await new Promise((closed) => socket.once('close', closed).close());
    clearTimeout(impatience);
  };
}
