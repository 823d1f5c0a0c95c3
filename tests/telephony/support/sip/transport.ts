import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { parseMessage, type SipMessage } from './message';

export type Send = (text: string) => void;
type Receive = (message: SipMessage, reply: Send) => void;

export interface TransportOptions {
  protocol?: 'udp' | 'tcp' | 'tls';
  /** A loopback address. */
  host?: string;
  certificate?: { cert: Buffer; key: Buffer };
}

async function openDatagrams(host: string, receive: Receive) {
  const socket = createSocket({ type: 'udp4', recvBufferSize: 1 << 22 }).bind(0, host);
  await once(socket, 'listening');
  let open = true;
  const sendTo = (port: number) => (text: string) => open && socket.send(text, port, '127.0.0.1');
  socket.on('message', (data, sender) => receive(parseMessage(data.toString()), sendTo(sender.port)));
  function close() {
    if (open) socket.close();
    open = false;
  }
  return { port: socket.address().port, sendTo, close };
}

async function openStreams(host: string, receive: Receive, certificate: TransportOptions['certificate']) {
  const sockets: net.Socket[] = [];

  function adopt(socket: net.Socket): Send {
    const send = (text: string) => socket.write(text);
    let pending = '';
    sockets.push(socket.on('error', () => socket.destroy()));
    socket.on('data', (data) => {
      pending = (pending + data).trimStart();
      while (pending.includes('\r\n\r\n')) {
        const end = pending.indexOf('\r\n\r\n') + 4 + Number(parseMessage(pending).header('Content-Length'));
        if (pending.length < end) return;
        receive(parseMessage(pending.slice(0, end)), send);
        pending = pending.slice(end).trimStart();
      }
    });
    return send;
  }

  const server = (certificate ? tls.createServer(certificate, adopt) : net.createServer(adopt)).listen(0, host);
  await once(server, 'listening');
  return {
    port: (server.address() as net.AddressInfo).port,
    sendTo: (port: number) =>
      adopt(certificate ? tls.connect(port, '127.0.0.1', { ca: certificate.cert }) : net.connect(port, '127.0.0.1')),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

export function openTransport({ protocol, host, certificate }: TransportOptions, receive: Receive) {
  return protocol === 'udp' ? openDatagrams(host, receive) : openStreams(host, receive, certificate);
}
