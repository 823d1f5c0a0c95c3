import type { RequestHandler } from 'express';
import { request as httpRequest, type IncomingMessage, type Server } from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

const metroFiles = /^\/(app\b|assets\b|_expo\/|node_modules\/|symbolicate$|favicon\.ico$)|\.(bundle|map)$/;
const metroSockets = /^\/(hot|message)\b/;

/** Serves the browser app from a running Metro on the API's own origin, as production does from files. */
export function metroProxy(metroUrl: string): RequestHandler {
  const { hostname, host, port, origin } = new URL(metroUrl);
  const servers = new WeakSet<Server>();
  const headersOf = ({ headers }: IncomingMessage) => ({ ...headers, host, ...(headers.origin && { origin }) });
  const isOwnPage = ({ headers }: IncomingMessage) => !headers.origin || headers.origin === `http://${headers.host}`;

  function passHotReload(request: IncomingMessage, browser: Duplex) {
    if (!metroSockets.test(request.url ?? '')) return;
    if (!isOwnPage(request)) return void browser.destroy();
    const metro = connect(Number(port), hostname);
    const headers = Object.entries(headersOf(request)).map(([name, value]) => `${name}: ${value}\r\n`);
    metro.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    pipeline(browser, metro, browser, () => metro.destroy());
  }

  return (request, response, next) => {
    if (request.path === '/') return response.redirect('/app/');
    if (!metroFiles.test(request.path) || !isOwnPage(request)) return next();

    // A page is always fetched before it opens its sockets.
    const { server } = request.socket as Socket & { server: Server };
    if (!servers.has(server)) servers.add(server.on('upgrade', passHotReload));

    // Hot reloading evaluates code.
    response.removeHeader('Content-Security-Policy');
    const options = { hostname, port, path: request.originalUrl, method: request.method, headers: headersOf(request) };
    const forwarded = httpRequest(options, (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, response, () => {});
    });
    forwarded.on('error', () => {
      if (response.headersSent) return void response.destroy();
      response
        .status(503)
        .set('Refresh', '2')
        .type('text')
        .send('The app is being built. This page reloads by itself.');
    });
    request.pipe(forwarded);
  };
}
