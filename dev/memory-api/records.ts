import type { CallDetail } from '@shared/contracts/call-records';
import type { Licence } from '@shared/contracts/licences';
import type { LiveCall } from '@shared/contracts/live-calls';
import type { Member } from '@shared/contracts/members';
import type { Organisation } from '@shared/contracts/organisation';
import { randomUUID } from 'node:crypto';

export const now = () => new Date().toISOString();

export type Row = { id: string; version?: number };
export type Records = ReturnType<typeof createRecords>;

export const newMember = (orgId: string, fields: Partial<Member>): Member => ({
  id: randomUUID(),
  orgId,
  email: '',
  name: '',
  mobileNumber: null,
  role: 'agent',
  licensed: true,
  displayNumberId: null,
  language: null,
  connectOnPickup: false,
  workingHours: null,
  fallbackTargetType: null,
  fallbackTargetId: null,
  state: 'available',
  chosenState: 'available',
  stateUntil: null,
  note: null,
  setByMemberId: null,
  stateRevision: 1,
  changedAt: now(),
  updatedAt: now(),
  version: 1,
  ...fields,
});

export const newCall = (orgId: string, fields: Partial<LiveCall & CallDetail>): LiveCall & CallDetail => ({
  id: randomUUID(),
  orgId,
  providerCallId: randomUUID(),
  direction: 'inbound',
  fromE164: '+358501234567',
  toE164: '+35891234000',
  numberId: null,
  callerName: null,
  calledName: null,
  fromMemberId: null,
  status: 'ringing',
  missReason: null,
  handlerMemberId: null,
  handlerName: null,
  memberIds: [],
  groupId: null,
  groupName: null,
  startedAt: now(),
  answeredAt: null,
  endedAt: null,
  waitSec: 0,
  talkSec: 0,
  hasRecording: false,
  hasVoicemail: false,
  note: null,
  revision: 1,
  at: null,
  menuChoice: null,
  rings: [],
  waitingSince: null,
  connectedMemberIds: [],
  mutedMemberIds: [],
  heldSince: null,
  recording: 'not_allowed',
  transfer: null,
  lastHandled: null,
  notice: null,
  recordingUrl: null,
  recordings: [],
  events: [],
  ...fields,
});

/** A firm of two, seen by its administrator. */
export function createRecords() {
  const orgId = randomUUID();
  const organisation: Organisation = {
    id: orgId,
    name: 'Koivu Oy',
    country: 'FI',
    timezone: 'Europe/Helsinki',
    language: 'en',
    numberPrefixes: ['+35891234'],
    allowPremiumRate: false,
    allowForeign: false,
    handsetShows: 'company_number',
    recordingRetentionDays: null,
    outageNumber: null,
    voicemailMessageId: randomUUID(),
    version: 1,
    createdAt: now(),
  };
  const me = newMember(orgId, {
    name: 'Maija Mäkelä',
    email: 'maija@koivu.example',
    mobileNumber: '+358401000001',
    role: 'admin',
  });
  const colleague = newMember(orgId, {
    name: 'Aino Aalto',
    email: 'aino@koivu.example',
    mobileNumber: '+358401000002',
  });
  const licence: Licence = { id: randomUUID(), orgId, memberId: me.id, state: 'active', validUntil: '2099-12-31' };
  return {
    organisation,
    me,
    licence,
    members: [me, colleague],
    numbers: [] as Row[],
    groups: [] as Row[],
    schedules: [] as Row[],
    messages: [] as Row[],
    menus: [] as Row[],
    contacts: [] as Row[],
    calls: [] as (LiveCall & CallDetail)[],
  };
}
