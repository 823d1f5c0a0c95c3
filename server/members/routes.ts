import { signIns } from '@/drizzle/schema';
import { memberEndpoints } from '@shared/contracts/members';
import { limits } from '@shared/limits';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { keptList } from '../http/kept-list';
import { perHour } from '../http/rate-limit';
import { found } from '../http/refusals';
import { route, type Actor } from '../http/route';
import type { Services } from '../services';
import { changeSetup } from '../setup/change-setup';
import { addMember, editMember, removeMember } from './changes';
import { invitationMail } from './invitation-mail';
import { memberList } from './list';
import { readMembers } from './read-members';

/** A phone gets the pushes of whoever signed in on it last. */
async function setDeviceToken(tx: Queries, { signIn }: Actor, deviceToken: string | null) {
  if (deviceToken) await tx.update(signIns).set({ deviceToken: null }).where(eq(signIns.deviceToken, deviceToken));
  await tx.update(signIns).set({ deviceToken }).where(eq(signIns.id, signIn.id));
}

export function memberRoutes(services: Services) {
  const { db, clock, mailer, log, settings } = services;
  const countInvitationBy = perHour(limits.invitationsPerOrganisationPerHour);
  const countInvitationTo = perHour(limits.invitationsPerEmailPerHour);

  /** The member can sign in without it, so the save does not wait for the mail server. */
  function invite({ member, organisation }: Actor, to: string) {
    const invitation = { by: member.name, organisation: organisation.name, appUrl: `${settings.publicUrl}/app/` };
    countInvitationTo(to)
      .then(() => mailer.send({ to, ...invitationMail(invitation, organisation.language) }))
      .catch((error: unknown) => log.warn({ err: error }, 'invitation not sent'));
  }

  return [
    keptList(services, memberEndpoints.list, memberList),
    route(memberEndpoints.get, async ({ actor, id }) =>
      found((await readMembers(db, actor.organisation, clock.now(), id))[0]),
    ),
    route(memberEndpoints.create, async ({ actor, body }) => {
      await countInvitationBy(actor.orgId);
      const member = await changeSetup(services, actor, (change) => addMember(change, body));
      invite(actor, member.email);
      return member;
    }),
    route(memberEndpoints.update, ({ actor, id, body }) =>
      changeSetup(services, actor, (change) => editMember(change, id, body)),
    ),
    route(memberEndpoints.updateMe, ({ actor, body: { deviceToken, ...edit } }) =>
      changeSetup(services, actor, async (change) => {
        if (deviceToken !== undefined) await setDeviceToken(change.tx, actor, deviceToken);
        return editMember(change, actor.member.id, edit);
      }),
    ),
    route(memberEndpoints.remove, ({ actor, id }) =>
      changeSetup(services, actor, (change) => removeMember(change, id)),
    ),
  ];
}
