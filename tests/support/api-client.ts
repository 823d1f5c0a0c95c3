import { once } from 'node:events';
import { WebSocket } from 'ws';

/** One device's view of the API. `request` gives any answer; the verbs give the body and throw on a refusal. */
export function apiClient(url: string, accessToken: () => Promise<string> | string | undefined = () => undefined) {
  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const token = await accessToken();
    const isFile = body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const verb = (method: string) => async (path: string, body?: unknown) => {
    const reply = await request(method, path, body);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  /** Opens `/events` and waits until it is ready or turned away. */
  async function listen() {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/events`);
    const events = [];
    const closed = new Promise((resolve) =>
      socket.once('close', (code, reason) => resolve({ code, reason: `${reason}` })),
    );
    socket.on('message', (data) => events.push(JSON.parse(data.toString())));
    await once(socket, 'open');
    socket.on('error', () => {});
    socket.send(JSON.stringify({ accessToken: await accessToken() }));
    await Promise.race([once(socket, 'message'), closed]);
    return { socket, events, closed, close: () => socket.terminate() };
  }

  return {
    request,
    get: verb('get'),
    post: verb('post'),
    put: verb('put'),
    patch: verb('patch'),
    delete: verb('delete'),
    listen,
  };
}
