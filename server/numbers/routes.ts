import { members } from '@/drizzle/schema';
import { numberEndpoints } from '@shared/contracts/numbers';
import { allotmentProblem } from '@shared/phone/allotment';
import { numberReferences } from '@shared/routing/references';
import { and, eq, isNull } from 'drizzle-orm';
import { updateMembers } from '../availability/state-changes';
import { violates } from '../database/failures';
import { invalidField } from '../http/refusals';
import { route, type Actor } from '../http/route';
import { toE164 } from '../phone/allowed-number';
import { numberName } from '../records/number-name';
import { toCompanyNumber } from '../records/routing-setup';
import type { Services } from '../services';
import type { SetupChange } from '../setup/change-setup';
import { setupRecords, type SetupRow } from '../setup/setup-records';
import { assertExisting, withWholeTargets } from '../setup/targets';
import { isOutageNumber, membersOwnNumber, numberTaken } from './refusals';

async function assertTakeable({ tx, organisation: { id, numberPrefixes, outageNumber } }: SetupChange, e164: string) {
  const problem = allotmentProblem(e164, numberPrefixes);
  if (problem) throw invalidField('e164', problem, 'number_not_allotted');
  if (e164 === outageNumber) throw isOutageNumber();
  const [owner] = await tx
    .select({ name: members.name })
    .from(members)
    .where(and(eq(members.orgId, id), eq(members.mobileNumber, e164), isNull(members.removedAt)));
  if (owner) throw membersOwnNumber(owner.name);
}

async function clearDisplayChoices({ id, orgId }: SetupRow<'number'>, { tx, now, announce }: SetupChange) {
  const cleared = { displayNumberId: null, updatedAt: new Date(now) };
  const { rowCount } = await updateMembers(tx, orgId, eq(members.displayNumberId, id), cleared);
  if (rowCount) await announce('members', null);
}

/** Only the unique index can settle two organisations' race for one number. */
const unlessTaken = (saving: Promise<SetupRow<'number'>>) =>
  saving.then(toCompanyNumber, (error: unknown) => {
    throw violates(error, 'numbers_e164') ? numberTaken() : error;
  });

const e164Of = ({ organisation }: Actor, typed: string) => toE164(typed, organisation.country, 'e164');

export function numberRoutes(services: Services) {
  const records = setupRecords(services, 'number', {
    nameOf: numberName,
    async check(change, number, stored) {
      if (number.e164 !== stored?.e164) await assertTakeable(change, number.e164);
      await assertExisting(change, numberReferences(number));
    },
  });

  return [
    route(numberEndpoints.list, async ({ actor }) => ({
      items: (await records.list(services.db, actor.orgId))
        .sort((a, b) => a.position - b.position)
        .map(toCompanyNumber),
      nextCursor: null,
    })),
    route(numberEndpoints.get, ({ actor, id }) => records.get(actor, id).then(toCompanyNumber)),
    route(numberEndpoints.create, ({ actor, body }) =>
      unlessTaken(
        records.create(actor, {
          closedTargetType: 'message',
          closedTargetId: actor.organisation.voicemailMessageId,
          ...withWholeTargets(body),
          e164: e164Of(actor, body.e164),
        }),
      ),
    ),
    route(numberEndpoints.update, ({ actor, id, body }) =>
      unlessTaken(
        records.update(actor, id, (stored) => ({
          ...withWholeTargets(body),
          e164: body.e164 ? e164Of(actor, body.e164) : stored.e164,
        })),
      ),
    ),
    route(numberEndpoints.remove, ({ actor, id }) => records.remove(actor, id, clearDisplayChoices)),
  ];
}
