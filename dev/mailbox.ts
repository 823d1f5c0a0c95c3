import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  /** The envelope's recipients, joined by commas when there are several. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The six-digit sign-in code, when the mail holds one. */
  code: string | null;
  receivedAt: number;
}

/** An SMTP server on a free loopback port that keeps what it is sent, oldest first. */
export async function startMailbox() {
  const mails: Mail[] = [];
  const arrivals = new EventEmitter<{ mail: [Mail] }>().setMaxListeners(0);

  async function receive(source: Buffer, to: string) {
    const { from, subject = '', text = '', html = '' } = await PostalMime.parse(source);
    const code = /(?<!\S)\d{6}\b/.exec(`${subject} ${text}`)?.[0] ?? null;
    const mail = { to, from: from?.address ?? '', subject, text, html, code, receivedAt: Date.now() };
    mails.push(mail);
    arrivals.emit('mail', mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((source) => receive(source, envelope.rcptTo.map(({ address }) => address).join(', ')))
        .then(() => done(), done);
    },
  });
  // A server that is killed mid-mail resets its connection, which must not take the mailbox down.
  server.on('error', () => undefined);
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    onMail(listener: (mail: Mail) => void): () => void {
      arrivals.on('mail', listener);
      return () => arrivals.off('mail', listener);
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
