import { closeCodes, eventsPath, heartbeatMs, type OrganisationEvent } from '@shared/contracts/events';
import { limits } from '@shared/limits';
import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import type { Gate } from '../auth/gate';
import { Refusal } from '../http/refusal';
import { licenceEnd } from '../records/licence';
import type { Services } from '../services';
import { afterGap } from '../events/bus';
import { createDevices, refuse, type Device } from './devices';
import { organisationEvents, signInEnded } from '../events/topics';

const firstMessage = z.object({ accessToken: z.string() });
const firstMessageMs = 5000;
const serviceRestart = 1012;
const tryAgainLater = 1013;

const mayChangeAccess = (event: OrganisationEvent) =>
  event.type === 'setup' && ['members', 'licences', 'organisation'].includes(event.resource);

function accessTokenIn(message: RawData): string | undefined {
  try {
    return firstMessage.parse(JSON.parse(message.toString())).accessToken;
  } catch {
    return undefined;
  }
}

/** Serves `/events` to licensed members, and returns a way to stop. */
export function serveEvents(server: Server, gate: Gate, { bus, clock, log }: Services): () => void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: limits.socketMessageBytes });
  const devices = createDevices(clock);
  /** Counts what could revoke access, to notice one that lands while a device is being admitted. */
  let accessChanges = 0;

  async function recheck(checked: Device[]) {
    if (checked.length === 0) return;
    const verdicts = await gate.recheck(checked.map((device) => device.signInId)).catch(() => undefined);
    for (const device of checked) {
      const verdict = verdicts?.get(device.signInId);
      if (!verdict || verdict instanceof Refusal) turnAway(device.socket, verdict);
      else device.licensedUntil = licenceEnd(verdict.licence, verdict.organisation.timezone);
    }
  }

  function turnAway(socket: WebSocket, reason: unknown) {
    if (reason instanceof Refusal && reason.code in closeCodes) refuse(socket, reason.code as keyof typeof closeCodes);
    else socket.close(tryAgainLater);
  }

  async function admit(socket: WebSocket, stream: Duplex, message: RawData) {
    const changesBefore = accessChanges;
    const { orgId, member, signIn, licence, organisation } = await gate.admit(accessTokenIn(message), 'member');
    const licensedUntil = licenceEnd(licence, organisation.timezone);
    const device = { socket, stream, orgId, memberId: member.id, signInId: signIn.id, licensedUntil };
    devices.add(device);
    if (accessChanges !== changesBefore) await recheck([device]);
  }

  server.on('upgrade', (request, stream, head) => {
    if (request.url?.split('?')[0] !== eventsPath) {
      if (server.listenerCount('upgrade') === 1) stream.destroy();
      return;
    }
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const silence = setTimeout(() => refuse(socket, 'unauthenticated'), firstMessageMs);
      socket.on('error', (error) => log.debug({ err: error }, 'socket failed'));
      socket.once('close', () => clearTimeout(silence));
      socket.once('message', (message) => {
        clearTimeout(silence);
        admit(socket, stream, message).catch((error: unknown) => turnAway(socket, error));
      });
    });
  });

  bus.listen(organisationEvents, async ({ orgId, events }) => {
    for (const event of events) devices.tell(orgId, event);
    if (!events.some(mayChangeAccess)) return;
    accessChanges += 1;
    await recheck(devices.of(orgId));
  });
  bus.listen(signInEnded, ({ signInId }) => {
    accessChanges += 1;
    return recheck(devices.all().filter((device) => device.signInId === signInId));
  });
  bus.listen(afterGap, async () => {
    await recheck(devices.all());
    devices.greetAll();
  });

  const heartbeat = setInterval(devices.beat, heartbeatMs);
  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) {
      socket.close(serviceRestart);
      socket.terminate();
    }
    sockets.close();
  };
}
