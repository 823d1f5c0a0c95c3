import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createAsteriskTelephony } from './asterisk/asterisk-telephony';
import { ariSettings } from './asterisk/settings';
import { espeakSpeech } from './audio/espeak';
import { ffmpegConverter } from './audio/ffmpeg';
import { missingPrograms } from './audio/programs';
import { systemClock } from './clock';
import { staticWebApp } from './http/web-app';
import { createLogger } from './logger';
import { smtpMailer } from './mail/mailer';
import { expoPushSender } from './push/expo-push';
import { runProgram } from './run-program';
import { readSettings, serverSettings } from './settings';
import { startServer } from './start-server';

runProgram(async () => {
  const env = readSettings({ ...serverSettings, ...ariSettings });
  const missing = await missingPrograms();
  if (missing.length > 0) throw new Error(`Install ${missing.join(' and ')}: voice messages and recordings need it.`);
  const audioDir = resolve(env.AUDIO_DIR);
  await mkdir(audioDir, { recursive: true, mode: 0o750 });
  await access(audioDir, constants.W_OK);

  const log = createLogger(env.LOG_LEVEL);
  // Node's own report of these would print the failed query's values.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'background work failed'));

  const server = await startServer(
    {
      databaseUrl: env.DATABASE_URL,
      host: env.HOST,
      port: env.PORT,
      publicUrl: env.PUBLIC_URL,
      authSecret: env.AUTH_SECRET,
      audioDir,
      trustedProxies: env.TRUSTED_PROXIES,
    },
    {
      clock: systemClock,
      log,
      mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM),
      push: expoPushSender(env.EXPO_ACCESS_TOKEN),
      speech: espeakSpeech,
      converter: ffmpegConverter,
      telephony: createAsteriskTelephony(env, log),
      webApp: staticWebApp(resolve(import.meta.dirname, 'web')),
    },
  );
  log.info({ url: server.url }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('stopping');
  await server.stop();
  process.exit(0);
});
