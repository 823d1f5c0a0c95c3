import { members, numbers, type MemberRow } from '@/drizzle/schema';
import { required } from '@shared/validation/field-errors';
import { and, eq, ne } from 'drizzle-orm';
import { invalidField } from '../http/refusals';
import { toAllowedE164, toE164 } from '../phone/allowed-number';
import { assertOutsideSwitchboard } from '../phone/outside-switchboard';
import type { SetupChange } from '../setup/change-setup';
import { assertExisting } from '../setup/targets';
import { mobileTaken, notDisplayable, ownFallback } from './refusals';

export type MemberEdit = Partial<
  Pick<
    MemberRow,
    | 'name'
    | 'mobileNumber'
    | 'role'
    | 'displayNumberId'
    | 'language'
    | 'connectOnPickup'
    | 'workingHours'
    | 'fallbackTargetType'
    | 'fallbackTargetId'
  >
>;

export async function checkedMobile(
  { tx, organisation }: SetupChange,
  memberId: string,
  typed: string,
): Promise<string> {
  const e164 = toAllowedE164(typed, organisation, 'mobileNumber');
  await assertOutsideSwitchboard(tx, organisation.id, e164, 'mobileNumber');
  const [holder] = await tx
    .select({ name: members.name })
    .from(members)
    .where(and(eq(members.orgId, organisation.id), eq(members.mobileNumber, e164), ne(members.id, memberId)));
  if (holder) throw mobileTaken(holder.name);
  return e164;
}

async function checkedFallback(
  change: SetupChange,
  memberId: string,
  { fallbackTargetType: type, fallbackTargetId: id }: MemberEdit,
) {
  if (!type && !id) return { fallbackTargetType: null, fallbackTargetId: null };
  if (!type || !id) throw invalidField(type ? 'fallbackTargetId' : 'fallbackTargetType', required);
  if (id === memberId) throw ownFallback();
  await assertExisting(change, [{ type, id, field: 'fallbackTargetId' }]);
  return { fallbackTargetType: type, fallbackTargetId: id };
}

/** The edit as it is stored, once all that it refers to has been found. */
export async function checkedEdit(change: SetupChange, stored: MemberRow, given: MemberEdit): Promise<MemberEdit> {
  const { tx, organisation } = change;
  const edit = { ...given };
  if (edit.mobileNumber) {
    const e164 = toE164(edit.mobileNumber, organisation.country, 'mobileNumber');
    edit.mobileNumber = e164 === stored.mobileNumber ? e164 : await checkedMobile(change, stored.id, e164);
  }
  if (edit.displayNumberId && edit.displayNumberId !== stored.displayNumberId) {
    const chosen = and(
      eq(numbers.orgId, organisation.id),
      eq(numbers.id, edit.displayNumberId),
      numbers.externalDisplayAllowed,
    );
    if ((await tx.$count(numbers, chosen)) === 0) throw notDisplayable();
  }
  const changesFallback = 'fallbackTargetType' in edit || 'fallbackTargetId' in edit;
  return changesFallback ? { ...edit, ...(await checkedFallback(change, stored.id, edit)) } : edit;
}
