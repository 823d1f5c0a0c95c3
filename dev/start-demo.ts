import { members } from '@/drizzle/schema';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { prepareMessage } from '../server/audio/prepare-message';
import { systemClock } from '../server/clock';
import { smtpMailer } from '../server/mail/mailer';
import type { ServerSettings } from '../server/services';
import { startServer, type Adapters } from '../server/start-server';
import { prepareSpokenVoices } from './audio/spoken-voices';
import { openConsole } from './console/console';
import { ensureDemoCompany } from './demo/company';
import { addPastCalls } from './demo/past-calls';
import { startMailbox } from './mailbox';
import type { Line } from './phone-network/line';
import { createPhoneNetwork } from './phone-network/phone-network';
import { createPushSink } from './push-sink';

/** The real server with the stand-ins, the demo company and the console. */
export async function startDemo(
  settings: ServerSettings,
  given: Pick<Adapters, 'log' | 'speech' | 'converter' | 'webApp'>,
) {
  const voices = await prepareSpokenVoices((source) => prepareMessage(given.speech, given.converter, source));
  // A second run beside the first is a phone system of its own, and not a standby for it.
  const network = createPhoneNetwork(systemClock, { node: `stand-in:${settings.port}`, voiceOf });
  const mailbox = await startMailbox();
  const push = createPushSink();
  const webApp = Router();
  const server = await startServer(settings, {
    ...given,
    clock: systemClock,
    mailer: smtpMailer(mailbox.smtpUrl, 'Luuri <luuri@localhost>'),
    push,
    telephony: network.telephony,
    webApp,
  });

  async function voiceOf({ number, arrival }: Line, kind: 'voicemail' | 'conversation'): Promise<Int16Array> {
    if (kind === 'voicemail') return voices.voicemail(number);
    const isMember = !arrival && (await server.services.db.$count(members, eq(members.mobileNumber, number ?? ''))) > 0;
    return voices.conversation(isMember ? 'member' : 'outsider', number);
  }

  await addPastCalls(server.services, await ensureDemoCompany(server.services), voices);
  const devConsole = await openConsole(server.services, { network, mailbox, push });
  webApp.use(devConsole.router, given.webApp);

  return {
    ...server,
    mailbox,
    async stop() {
      await devConsole.close();
      await server.stop();
      network.stop();
      await mailbox.close();
    },
  };
}
