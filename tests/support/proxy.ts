import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';

function targetOf(url: string) {
  if (url.startsWith('http')) return { host: new URL(url).hostname, port: Number(new URL(url).port) };
  const { host, port } = new Client(url);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A way to a test's own database or Asterisk that can be cut, as a network fault or a restart would. */
export async function startProxy(url: string) {
  const sockets = new Set<Socket>();
  let isCut = false;
  let lastWords: string | undefined;

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect(targetOf(url)).setNoDelay();
    for (const socket of [near, far]) {
      sockets.add(socket.on('error', () => {}));
      socket.once('close', () => [near, far].forEach((end) => sockets.delete(end.destroy())));
    }
    near.pipe(far).pipe(near);
    near.on('data', (bytes) => {
      if (!lastWords || !bytes.includes(lastWords)) return;
      lastWords = undefined;
      far.unpipe(near).once('data', cut).resume();
    });
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${proxy.address().port}`, search: '' }).href,
    cut,
    isCut: () => isCut,
    /** Lets the next statement with this text through, and cuts before its answer gets back. */
    cutAfter: (text: string) => void (lastWords = text),
    /** Keeps the open connections but lets nothing through them, as a machine that has lost power would. */
    freeze: () => sockets.forEach((socket) => socket.unpipe()),
    restore: () => void (isCut = false),
    close() {
      cut();
      proxy.close();
    },
  };
}
