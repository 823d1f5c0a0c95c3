import { createAsteriskTelephony } from '@/server/asterisk/asterisk-telephony';
import { createLogger } from '@/server/logger';
import { startAsterisk, type AsteriskOptions } from '@/tests/telephony/support/asterisk';
import { startSipPhones, type SipPhonesOptions } from '@/tests/telephony/support/sip-phones';
import { withWaits } from './expectations';

/** The phone world in real time: an Asterisk of its own, and a trunk that speaks SIP and RTP to it. */
export async function startAsteriskWorld(options: AsteriskOptions & SipPhonesOptions = {}) {
  const phones = await startSipPhones(() => asterisk.sipPort, options);
  const env = { SIP_TRUNK: phones.trunk.address, SIP_TRANSPORT: options.protocol ?? 'udp', ...options.env };
  const asterisk = await startAsterisk({ ...options, env });
  return withWaits({
    ...phones,
    asterisk,
    telephony: createAsteriskTelephony(asterisk.env, createLogger(process.env.LOG_LEVEL ?? 'error')),
    leftovers: asterisk.leftovers,
    /** For a test that failed. */
    printAccount() {
      for (const { party, state, received } of phones.trunk.calls) {
        console.log(party, state, received.map(({ method, status }) => status ?? method).join(' '));
      }
      console.log(asterisk.output());
    },
    async close() {
      await asterisk.stop();
      phones.trunk.close();
    },
  });
}
