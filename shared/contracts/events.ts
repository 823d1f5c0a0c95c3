import type { CallBack } from './call-backs';
import type { CallRecord, CallStatus } from './call-records';
import type { LiveCall } from './live-calls';
import type { MemberState, Presence } from './presence';

export const eventsPath = '/events';

/** A client that has heard nothing for two of these can take the link for dead. */
export const heartbeatMs = 10_000;

/** Why the server closed the socket. The close reason is the matching error code. */
export const closeCodes = { unauthenticated: 4401, licence: 4403, not_member: 4404, too_many_sockets: 4429 } as const;

export type SetupResource =
  'organisation' | 'members' | 'licences' | 'numbers' | 'groups' | 'schedules' | 'messages' | 'menus' | 'contacts';

interface AboutCall {
  callId: string;
  status: CallStatus;
  handlerMemberId: string | null;
}

/** What happens in an organisation, as every one of its devices hears it. */
export type OrganisationEvent = { at: string } & (
  | ({ type: 'call' | 'call_ended'; call: LiveCall } & AboutCall)
  /** A logged call's note or audio changed. */
  | ({ type: 'call_record'; call: CallRecord } & AboutCall)
  | { type: 'call_back'; change: 'added' | 'changed'; id: string; callBack: CallBack }
  | { type: 'call_back'; change: 'cleared'; id: string }
  /** The shared contacts gave the logged calls of these numbers another name, or none. */
  | { type: 'caller_names'; names: Record<string, string | null> }
  | { type: 'import_progress'; memberId: string; saved: number; total: number }
  | { type: 'state'; memberId: string; state: MemberState; presence: Presence }
  /** `id` is null when many records changed. */
  | { type: 'setup'; resource: SetupResource; id: string | null }
);

/** Events flow from `ready` on, so fetch after it. It comes again whenever the server may have missed some. */
export type SocketEvent = OrganisationEvent | { type: 'ready'; at: string } | { type: 'heartbeat'; at: string };
