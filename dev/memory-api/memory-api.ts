import { authEndpoints } from '@shared/contracts/auth';
import type { Endpoint } from '@shared/contracts/endpoint';
import { closeCodes, eventsPath, heartbeatMs, type SocketEvent } from '@shared/contracts/events';
import express, { type Request, type Response } from 'express';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { createRecords, now } from './records';
import { serveRecords, type Answer } from './routes';

const refused = Symbol('refused');
const newTokens = () => ({ accessToken: randomUUID(), refreshToken: randomUUID() });

/** The API and its socket without a database, for one device. What goes in and out is checked by the shared contracts. */
export async function startMemoryApi() {
  const records = createRecords();
  const auth = { ...newTokens(), mailedCode: null as string | null, isMember: true };
  const network = { reachable: true };
  const requests: { endpoint: Endpoint; id: string; query: unknown; body: unknown }[] = [];
  const answers = new Map<Endpoint, Answer<never>>();
  const listening = new Set<WebSocket>();

  const routes = express.Router();
  const app = express()
    .use((request, _response, next) => (network.reachable ? next() : request.socket.destroy()))
    .use(express.json(), express.raw({ limit: Infinity }), routes)
    .use((_request, response) => void response.status(404).json({ code: 'not_found', message: 'No such route.' }));

  async function respond(endpoint: Endpoint, request: Request, response: Response) {
    const refuse = (status: number, code: string, message = code) =>
      void response.status(status).json({ code, message });
    const { access } = endpoint;
    if (access !== 'public' && request.get('Authorization') !== `Bearer ${auth.accessToken}`) {
      return refuse(401, 'unauthenticated');
    }
    if (access !== 'public' && !auth.isMember) return refuse(403, 'not_member');
    if ((access === 'member' || access === 'admin') && records.licence.state !== 'active')
      return refuse(403, 'licence');

    const [query, body] = [endpoint.query?.safeParse(request.query), endpoint.body?.safeParse(request.body)];
    const invalid = query?.error ?? body?.error;
    if (invalid) return refuse(400, 'invalid', invalid.message);
    const asked = {
      endpoint,
      id: String(request.params.id ?? ''),
      query: query?.data,
      body: body?.data ?? request.body,
    };
    requests.push(asked);

    const answer = await answers.get(endpoint)?.(asked as never);
    if (answer === refused) return refuse(401, 'unauthenticated');
    if (!endpoint.reply) return void response.status(endpoint.status ?? 204).send(answer);
    if (answer === undefined) return refuse(404, 'not_found');
    response.status(endpoint.status ?? 200).json(endpoint.reply.parse(answer));
  }

  /** Adds a route, or changes how one answers. */
  function on<E extends Endpoint>(endpoint: E, answer: Answer<E>) {
    if (!answers.has(endpoint)) routes[endpoint.method](endpoint.path, respond.bind(null, endpoint));
    answers.set(endpoint, answer as Answer<never>);
  }

  const emit = (event: SocketEvent) => listening.forEach((socket) => socket.send(JSON.stringify(event)));
  const rotateTokens = () => Object.assign(auth, newTokens(), { mailedCode: null });

  // Lets a later route such as /menus/usage past an earlier /menus/:id.
  routes.param('id', (_request, _response, next, id: string) => (/^[\da-f-]{36}$/.test(id) ? next() : next('route')));
  on(authEndpoints.signIn, ({ body: { code } }) => {
    if (code) return code === auth.mailedCode ? rotateTokens() : refused;
    auth.mailedCode = String(randomInt(100_000, 1_000_000));
    return { expiresInSec: 600 };
  });
  on(authEndpoints.refresh, ({ body }) => (body.refreshToken === auth.refreshToken ? rotateTokens() : refused));
  on(authEndpoints.signOut, rotateTokens);
  const { putCall } = serveRecords({ records, on, emit });

  const server = app.listen(0, '127.0.0.1');
  // On a busy machine an idle connection could be closed just as the app sends on it.
  server.keepAliveTimeout = 0;
  const sockets = new WebSocketServer({ server, path: eventsPath, verifyClient: () => network.reachable });
  sockets.on('connection', (socket) => {
    socket.once('close', () => listening.delete(socket));
    socket.once('message', (data) => {
      if (JSON.parse(String(data)).accessToken !== auth.accessToken) return socket.close(closeCodes.unauthenticated);
      if (!auth.isMember) return socket.close(closeCodes.not_member);
      if (records.licence.state !== 'active') return socket.close(closeCodes.licence);
      listening.add(socket);
      socket.send(JSON.stringify({ type: 'ready', at: now() } satisfies SocketEvent));
    });
  });
  const heartbeat = setInterval(() => emit({ type: 'heartbeat', at: now() }), heartbeatMs);
  await once(server, 'listening');

  function setReachable(reachable: boolean) {
    network.reachable = reachable;
    if (!reachable) sockets.clients.forEach((socket) => socket.terminate());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    records,
    auth,
    on,
    emit,
    /** Starts a call, or changes the one with this id, and tells the device. */
    putCall,
    setReachable,
    isListenedTo: () => listening.size > 0,
    requestsTo: (endpoint: Endpoint) => requests.filter((request) => request.endpoint === endpoint),
    async stop() {
      clearInterval(heartbeat);
      setReachable(false);
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
