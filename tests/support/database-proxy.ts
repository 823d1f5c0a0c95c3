import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';

/** A way to the test's database that can be cut, which to a server is the same as PostgreSQL going down. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  let lastWords: string | undefined;

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true });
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
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}`, search: '' }).href,
    cut,
    isCut: () => isCut,
    /** Lets the next statement with this text through, and cuts before its answer gets back. */
    cutAfter: (text: string) => void (lastWords = text),
    restore: () => void (isCut = false),
    close() {
      cut();
      proxy.close();
    },
  };
}
