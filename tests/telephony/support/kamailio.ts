import { createSocket } from 'node:dgram';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProgram } from './program';
import { formatMessage } from './sip/message';

const shipped = 'infra/kamailio';

const ping = formatMessage('OPTIONS sip:127.0.0.1 SIP/2.0', {
  Via: 'SIP/2.0/UDP 127.0.0.1;rport;branch=z9hG4bKping',
  From: '<sip:127.0.0.1>;tag=ping',
  To: '<sip:127.0.0.1>',
  'Call-ID': 'ping',
  CSeq: '1 OPTIONS',
});

/** Kamailio on the files in `infra`, with loopback in place of their example addresses. */
export async function startKamailio(port: number, [first, second]: string[], trunk: string) {
  const folder = await mkdtemp(join(tmpdir(), 'luuri-kamailio-'));
  const site = {
    '192.0.2.10:5060': `127.0.0.1:${port}`,
    '192.0.2.11:5060': first,
    '192.0.2.12:5060': second,
    '198.51.100.1:5060': trunk,
    '/etc/kamailio': folder,
  };
  for (const name of await readdir(shipped)) {
    const text = await readFile(join(shipped, name), 'utf8');
    await writeFile(
      join(folder, name),
      text.replace(/[\d.]+:5060|\/etc\/kamailio/g, (example) => site[example]),
    );
  }

  const program = startProgram('kamailio', ['-DD', '-E', '-f', join(folder, 'kamailio.cfg'), '-Y', folder]);
  let answered = false;
  const socket = createSocket('udp4', () => (answered = true)).bind(0, '127.0.0.1');
  await program
    .untilReady(() => {
      socket.send(ping, port, '127.0.0.1');
      return answered;
    })
    .finally(() => socket.close());

  return {
    async stop() {
      await program.kill();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
