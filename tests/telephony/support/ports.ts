import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function listenOn(port: number) {
  const server = createServer().listen(port, '127.0.0.1').unref();
  await once(server, 'listening');
  return server;
}

/**
 * A loopback port for another program, kept free across that program's restarts. It lies below the range that the
 * system hands out, and holding the odd port beside it tells other test processes that it is taken.
 */
export async function reservePort(): Promise<number> {
  // In steps of four, since SIPp also takes the second port after its media port.
  const port = 4 * randomInt(5001, 8000);
  try {
    await listenOn(port + 1);
    await once((await listenOn(port)).close(), 'close');
    const datagrams = createSocket('udp4').bind(port, '127.0.0.1').unref();
    await once(datagrams, 'listening');
    await once(datagrams.close(), 'close');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return reservePort();
  }
}
