import type { MemberRow } from '@/drizzle/schema';
import { standingChoice, stateOf } from '@shared/availability/member-state';
import type { OrganisationEvent } from '@shared/contracts/events';
import type { Member } from '@shared/contracts/members';
import type { Presence } from '@shared/contracts/presence';

export function toPresence(row: MemberRow, timezone: string, now: number): Presence {
  const choice = {
    chosenState: row.chosenState,
    stateUntil: row.stateUntil?.toISOString() ?? null,
    note: row.stateNote,
    changedAt: row.stateChangedAt.toISOString(),
    setByMemberId: row.stateSetById,
  };
  return {
    state: stateOf({ inCall: row.inCall, workingHours: row.workingHours, ...choice }, timezone, now),
    stateRevision: row.stateRevision,
    ...standingChoice(choice, now),
  };
}

export function stateEvent(row: MemberRow, timezone: string, now: number): OrganisationEvent {
  const presence = toPresence(row, timezone, now);
  return { type: 'state', memberId: row.id, state: presence.state, presence, at: new Date(now).toISOString() };
}

export const toMember = (row: MemberRow, licensed: boolean, timezone: string, now: number): Member => ({
  id: row.id,
  orgId: row.orgId,
  email: row.email,
  name: row.name,
  mobileNumber: row.mobileNumber,
  role: row.role,
  licensed,
  displayNumberId: row.displayNumberId,
  language: row.language,
  connectOnPickup: row.connectOnPickup,
  workingHours: row.workingHours,
  fallbackTargetType: row.fallbackTargetType,
  fallbackTargetId: row.fallbackTargetId,
  version: row.version,
  updatedAt: row.updatedAt.toISOString(),
  ...toPresence(row, timezone, now),
});
