import { messages, organisations, type OrganisationRow } from '@/drizzle/schema';
import { organisationEndpoints } from '@shared/contracts/organisation';
import type { Language } from '@shared/language';
import { and, eq, isNull } from 'drizzle-orm';
import { reviewWorkingHours } from '../availability/state-changes';
import { route } from '../http/route';
import { toAllowedE164 } from '../phone/allowed-number';
import { assertOutsideSwitchboard } from '../phone/outside-switchboard';
import { toOrganisation } from '../records/organisation';
import type { Services } from '../services';
import { changeSetup, type SetupChange } from '../setup/change-setup';
import { assertVersion, changesIn } from '../setup/edits';
import { assertNoMobileBarred } from './barred-mobiles';
import { standardVoicemail, standardVoicemailName } from './standard-voicemail';

/** The standard voicemail message follows the prompt language for as long as nobody has given it other audio. */
async function translateVoicemail({ tx, organisation, announce }: SetupChange, language: Language) {
  const unedited = and(
    eq(messages.orgId, organisation.id),
    eq(messages.id, organisation.voicemailMessageId),
    isNull(messages.audioFile),
  );
  const [message] = await tx.select().from(messages).where(unedited);
  if (!message) return;
  const translated = await standardVoicemail(language);
  const name = message.name === standardVoicemailName[message.language] ? translated.name : message.name;
  await tx
    .update(messages)
    .set({ ...translated, name, version: message.version + 1 })
    .where(unedited);
  await announce('messages', message.id);
}

export const organisationRoutes = (services: Services) => [
  route(organisationEndpoints.timezones, () => ({ items: Intl.supportedValuesOf('timeZone'), nextCursor: null })),

  route(organisationEndpoints.update, ({ actor, body }) =>
    changeSetup(services, actor, async (change) => {
      const { tx, organisation } = change;
      assertVersion(organisation, body.version);
      const edited: OrganisationRow = { ...organisation, ...body, version: organisation.version + 1 };
      if (edited.outageNumber) {
        edited.outageNumber = toAllowedE164(edited.outageNumber, edited, 'outageNumber');
        await assertOutsideSwitchboard(tx, actor.orgId, edited.outageNumber, 'outageNumber');
      }
      await assertNoMobileBarred(change, edited);
      const changes = changesIn(organisation, edited);
      if (changes.length === 0) return toOrganisation(organisation);

      await tx.update(organisations).set(edited).where(eq(organisations.id, actor.orgId));
      if (edited.timezone !== organisation.timezone) await reviewWorkingHours(tx, actor.orgId, change.now);
      if (edited.language !== organisation.language) await translateVoicemail(change, edited.language);
      await change.audit({
        action: 'changed',
        subjectType: 'organisation',
        subjectId: edited.id,
        subjectName: edited.name,
        changes,
      });
      await change.announce('organisation', edited.id);
      return toOrganisation(edited);
    }),
  ),
];
