import type { Handset } from '@/tests/scenarios/support/phone-world';
import { SipCall } from './call';
import { createChallenge, type Account } from './digest';
import type { CodecName } from './g711';
import { openMedia } from './media';
import { formatResponse, userIn, type Headers, type SipMessage } from './message';
import { openTransport, type Send, type TransportOptions } from './transport';

type Behaviour = (call: SipCall) => unknown;

const behaviours: Record<Handset, Behaviour> = {
  rings: (call) => call.respond(180),
  operator_voicemail: (call) => setTimeout(() => call.respond(200), 300),
  busy: (call) => call.respond(486),
  unreachable: (call) => call.respond(480),
  unknown_number: (call) => call.respond(404),
  trunk_refuses: (call) => call.respond(503),
};

export interface TrunkOptions extends TransportOptions {
  /** Challenges every registration and call for this password. */
  account?: Account;
  codec?: CodecName;
}

export interface Dialling {
  port: number;
  party: string;
  /** The users of From, To and the Request-URI. */
  from: string;
  to: string;
  target?: string;
  headers?: Headers;
}

/** The operator: a SIP trunk and registrar on loopback, with every phone in the world behind it. */
export async function startTrunk(voiceOf: (party: string) => number, options: TrunkOptions = {}) {
  const { protocol = 'udp', host = '127.0.0.1', certificate, account, codec } = options;
  const challenge = account && createChallenge(account);
  const calls: SipCall[] = [];
  const listeners: Behaviour[] = [];
  const dialogs = new Map<string, SipCall | Promise<SipCall>>();
  const handsets = new Map<string, Behaviour>();
  const registrations: SipMessage[] = [];
  const challenged: SipMessage[] = [];
  const transport = await openTransport({ protocol, host, certificate }, receive);
  const address = `${host}:${transport.port}`;

  const newCall = async (party: string, send: Send) =>
    new SipCall(party, await openMedia(voiceOf(party), codec), { send, protocol, address });

  function announce(call: SipCall) {
    calls.push(call);
    for (const listener of listeners) listener(call);
  }

  async function ring(invite: SipMessage, reply: Send) {
    const call = await newCall(userIn(invite.uri), reply);
    call.take(invite);
    announce(call);
    call.respond(100);
    (handsets.get(call.party) ?? behaviours.rings)(call);
    return call;
  }

  async function receive(message: SipMessage, reply: Send) {
    const { method, status, header } = message;
    if (dialogs.has(header('Call-ID'))) return (await dialogs.get(header('Call-ID'))).receive(message, reply);
    if (!method || status || method === 'ACK') return;
    if (challenge && method !== 'OPTIONS' && !challenge.isMetBy(message)) {
      challenged.push(message);
      return reply(formatResponse(message, 401, challenge.header));
    }
    if (method === 'INVITE') return dialogs.set(header('Call-ID'), ring(message, reply));
    if (method === 'REGISTER') registrations.push(message);
    reply(formatResponse(message, 200, { Contact: header('Contact'), Expires: header('Expires') }));
  }

  return {
    address,
    /** Every call in either direction, oldest first. */
    calls,
    onCall: (listener: Behaviour) => listeners.push(listener),
    registrations,
    challenged,
    setHandset(number: string, handset: Handset | Behaviour) {
      handsets.set(number, typeof handset === 'string' ? behaviours[handset] : handset);
    },
    async dial({ port, party, from, to, target = to, headers }: Dialling) {
      const call = await newCall(party, transport.sendTo(port));
      const uri = (user: string, at: string) => `sip:${encodeURI(user)}@${at}`;
      const switchboard = `127.0.0.1:${port}`;
      call.place(uri(target, switchboard), `<${uri(from, address)}>`, `<${uri(to, switchboard)}>`, headers);
      dialogs.set(call.id, call);
      announce(call);
      return call;
    },
    close() {
      for (const call of calls) call.end('ended');
      transport.close();
    },
  };
}
