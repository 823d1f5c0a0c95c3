import type { OutputOf } from '@shared/contracts/endpoint';
import { presenceEndpoints } from '@shared/contracts/presence';
import { limits } from '@shared/limits';
import { dayMs } from '@shared/schedule/wall-clock';
import { route, type Actor } from '../http/route';
import { toPresence } from '../records/member';
import type { Services } from '../services';
import { audit } from '../setup/change-setup';
import { returnTimePassed, returnTimeTooFar } from './refusals';
import { lockMember, saveStateChange } from './state-changes';

type Choice = OutputOf<typeof presenceEndpoints.choose, 'body'>;

/** When the choice was made, by the server's clock. A device's clock is trusted only for how long it waited. */
function chosenAtOf({ changedAt, sentAt }: Choice, now: number) {
  const waited = changedAt ? (sentAt ? Date.parse(sentAt) : now) - Date.parse(changedAt) : 0;
  return now - Math.max(0, waited);
}

function returnTimeOf({ state, stateUntil }: Choice, chosenAt: number, now: number) {
  if (stateUntil === null) return null;
  const returnsAt = Date.parse(stateUntil);
  if (returnsAt <= chosenAt) throw returnTimePassed();
  if (returnsAt > now + limits.returnTimeYears * 366 * dayMs) throw returnTimeTooFar();
  return state === 'available' ? null : new Date(returnsAt);
}

function choose({ db, clock }: Services, actor: Actor, memberId: string, choice: Choice) {
  const { timezone } = actor.organisation;
  const receivedAt = clock.now();
  const chosenAt = chosenAtOf(choice, receivedAt);
  const stateUntil = returnTimeOf(choice, chosenAt, receivedAt);
  const stateSetById = memberId === actor.member.id ? null : actor.member.id;

  return db.transaction(async (tx) => {
    const stored = await lockMember(tx, actor.orgId, memberId);
    const now = clock.now();
    const before = toPresence(stored, timezone, now);
    if (choice.changedAt && chosenAt < stored.stateChangedAt.getTime()) return { ...before, applied: false };

    const edit = {
      chosenState: choice.state,
      stateUntil,
      stateNote: choice.note,
      stateChangedAt: new Date(chosenAt),
      stateSetById,
    };
    const saved = await saveStateChange(tx, stored, edit, timezone, now);
    if (stateSetById) {
      const changes = [{ field: 'state', from: before.chosenState, to: choice.state }];
      await audit(tx, actor, now, {
        action: 'changed',
        subjectType: 'state',
        subjectId: memberId,
        subjectName: stored.name,
        changes,
      });
    }
    return { ...toPresence(saved, timezone, now), applied: true };
  });
}

export const availabilityRoutes = (services: Services) => [
  route(presenceEndpoints.get, ({ actor }) =>
    toPresence(actor.member, actor.organisation.timezone, services.clock.now()),
  ),
  route(presenceEndpoints.choose, ({ actor, body }) => choose(services, actor, actor.member.id, body)),
  route(presenceEndpoints.chooseFor, ({ actor, id, body }) => choose(services, actor, id, body)),
];
