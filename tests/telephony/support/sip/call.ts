import { randomUUID } from 'node:crypto';
import type { Media } from './media';
import { formatMessage, formatResponse, parseMessage, uriIn, type Headers, type SipMessage } from './message';
import type { Send } from './transport';

interface Link {
  send: Send;
  protocol: string;
  /** The trunk's own host:port. */
  address: string;
}

const resendMs = 1000;

/** One SIP dialog, seen from the trunk. */
export class SipCall {
  state: 'ringing' | 'up' | 'ended' | 'refused' = 'ringing';
  /** Every message of the call that reached the trunk. */
  readonly received: SipMessage[] = [];
  invite: SipMessage;
  placedByParty = false;
  private dialog: { From: string; To: string; 'Call-ID': string; Route?: string[] };
  private target: string;
  private sequence = 1;
  private resending: NodeJS.Timeout;

  constructor(
    readonly party: string,
    readonly media: Media,
    private readonly link: Link,
  ) {}

  get id() {
    return this.dialog['Call-ID'];
  }

  /** The SIP statuses that answered the party's own INVITE, each once. */
  get statuses() {
    const responses = this.received.filter(({ method, status }) => method === 'INVITE' && status);
    return [...new Set(responses.map(({ status }) => status))];
  }

  place(target: string, from: string, to: string, headers: Headers = {}) {
    this.placedByParty = true;
    this.target = target;
    this.dialog = { From: `${from};tag=${randomUUID()}`, To: to, 'Call-ID': randomUUID() };
    const invite = (again = {}) =>
      this.request('INVITE', 1, { Contact: this.contact, ...headers, ...again }, this.media.sdp);
    this.invite = invite();
    // Loopback loses nothing, but an Asterisk that is starting or overloaded ignores an INVITE and counts on the next.
    if (this.link.protocol === 'udp')
      this.resending = setInterval(invite, resendMs, { Via: this.invite.header('Via') });
  }

  /** An overloaded Asterisk ignores new calls, and counts on the operator to send them again. */
  repeatIfIgnored() {
    if (this.received.length === 0) this.link.send(this.invite.text);
  }

  take(invite: SipMessage) {
    this.invite = invite;
    this.received.push(invite);
    this.target = uriIn(invite.header('Contact'));
    this.dialog = {
      From: `${invite.header('To')};tag=${randomUUID()}`,
      To: invite.header('From'),
      'Call-ID': invite.header('Call-ID'),
      Route: invite.all('Record-Route'),
    };
  }

  /** Answers the switchboard's INVITE, unless the call has been answered or has ended. */
  respond(status: number, headers: Headers = {}) {
    if (this.state !== 'ringing') return;
    const sdp = status === 200 ? this.media.sdp : '';
    this.link.send(
      formatResponse(this.invite, status, { To: this.dialog.From, Contact: this.contact, ...headers }, sdp),
    );
    if (status === 200) this.connect(this.invite);
    else if (status > 200) this.end('ended');
  }

  hangUp() {
    if (this.state === 'up') this.request('BYE', ++this.sequence);
    else if (this.state !== 'ringing') return;
    else if (this.placedByParty) this.request('CANCEL', 1, { Via: this.invite.header('Via') });
    else this.respond(603);
    this.end('ended');
  }

  receive(message: SipMessage, reply: Send) {
    clearInterval(this.resending);
    this.received.push(message);
    const { method, status } = message;
    if (status) return method === 'INVITE' && status >= 200 && this.settle(message);
    if (method === 'ACK' || (message.header('Via') === this.invite.header('Via') && method === 'INVITE')) return;
    reply(formatResponse(message, 200, { Contact: this.contact }, message.body && this.media.sdp));
    if (method === 'CANCEL') this.respond(487);
    if (method === 'BYE') this.end('ended');
  }

  end(state: 'ended' | 'refused') {
    clearInterval(this.resending);
    this.state = state;
    this.media.close();
  }

  private get contact() {
    return `<sip:${this.link.address};transport=${this.link.protocol}>`;
  }

  private connect({ body }: SipMessage) {
    this.state = 'up';
    this.media.start(body);
  }

  private settle(response: SipMessage) {
    this.dialog.To = response.header('To');
    if (response.status > 200) {
      this.request('ACK', 1, { Via: this.invite.header('Via') });
      if (this.state === 'ringing') this.end('refused');
      return;
    }
    this.target = uriIn(response.header('Contact'));
    this.dialog.Route = response.all('Record-Route').reverse();
    this.request('ACK', 1);
    if (this.state === 'ringing') this.connect(response);
    // The answer crossed the party's CANCEL.
    else if (this.state === 'ended') this.request('BYE', ++this.sequence);
  }

  private request(method: string, sequence: number, headers: Headers = {}, sdp?: string) {
    const Via = `SIP/2.0/${this.link.protocol.toUpperCase()} ${this.link.address};branch=z9hG4bK${randomUUID()}`;
    const all = { Via, 'Max-Forwards': '70', ...this.dialog, CSeq: `${sequence} ${method}`, ...headers };
    const text = formatMessage(`${method} ${this.target} SIP/2.0`, all, sdp);
    this.link.send(text);
    return parseMessage(text);
  }
}
