import { closeCodes, type SocketEvent } from '@shared/contracts/events';
import { limits } from '@shared/limits';
import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';
import type { Clock } from '../clock';

export interface Device {
  socket: WebSocket;
  /** The connection under the socket. */
  stream: Duplex;
  orgId: string;
  memberId: string;
  signInId: string;
  licensedUntil: number;
}

/** A device this far behind has stopped reading. It refetches when it reconnects, so nothing is lost. */
const mostUnsentBytes = 1024 * 1024;
/** Writing to a thousand devices at one go would hold up the calls. */
const devicesPerTurn = 50;
const asText = { binary: false };

export const refuse = (socket: WebSocket, code: keyof typeof closeCodes) => socket.close(closeCodes[code], code);

/** The devices connected to this process, by organisation. */
export function createDevices(clock: Clock) {
  const byOrganisation = new Map<string, Set<Device>>();
  const backlog = new Map<Device, Buffer[]>();
  const awaitingPong = new WeakSet<WebSocket>();

  const of = (orgId: string) => [...(byOrganisation.get(orgId) ?? [])];
  const all = () => [...byOrganisation.keys()].flatMap(of);
  const stamped = <Type extends string>(type: Type) => ({ type, at: new Date(clock.now()).toISOString() });

  function write({ socket, stream, licensedUntil }: Device, messages: Buffer[]) {
    if (socket.readyState !== WebSocket.OPEN) return;
    if (clock.now() >= licensedUntil) return refuse(socket, 'licence');
    if (socket.bufferedAmount > mostUnsentBytes) return socket.terminate();
    stream.cork();
    for (const message of messages) socket.send(message, asText);
    stream.uncork();
  }

  function writeSome() {
    let left = devicesPerTurn;
    for (const [device, messages] of backlog) {
      if (left-- === 0) return void setImmediate(writeSome);
      backlog.delete(device);
      write(device, messages);
    }
  }

  function sendTo(devices: Iterable<Device>, event: SocketEvent) {
    const isWriting = backlog.size > 0;
    const message = Buffer.from(JSON.stringify(event));
    for (const device of devices) {
      if (!backlog.get(device)?.push(message)) backlog.set(device, [message]);
    }
    if (!isWriting) writeSome();
  }

  return {
    of,
    all,
    add(device: Device) {
      const { socket, orgId, memberId } = device;
      if (socket.readyState !== WebSocket.OPEN) return;
      if (of(orgId).filter((other) => other.memberId === memberId).length >= limits.socketsPerMember) {
        return refuse(socket, 'too_many_sockets');
      }
      const colleagues = byOrganisation.get(orgId) ?? new Set();
      byOrganisation.set(orgId, colleagues.add(device));
      socket.on('pong', () => awaitingPong.delete(socket));
      socket.once('close', () => {
        colleagues.delete(device);
        if (colleagues.size === 0) byOrganisation.delete(orgId);
      });
      sendTo([device], stamped('ready'));
    },
    tell(orgId: string, event: SocketEvent) {
      const devices = byOrganisation.get(orgId);
      if (devices) sendTo(devices, event);
    },
    greetAll: () => sendTo(all(), stamped('ready')),
    beat() {
      for (const { socket } of all()) {
        if (awaitingPong.has(socket)) socket.terminate();
        else socket.ping();
        awaitingPong.add(socket);
      }
      sendTo(all(), stamped('heartbeat'));
    },
  };
}
