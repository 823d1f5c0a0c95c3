import getPort, { portNumbers } from 'get-port';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { espeakSpeech } from '../server/audio/espeak';
import { ffmpegConverter } from '../server/audio/ffmpeg';
import { missingPrograms } from '../server/audio/programs';
import { withoutQuery } from '../server/database/failures';
import { createLogger } from '../server/logger';
import { standInConverter } from './audio/converter';
import { standInSpeech } from './audio/speech';
import { openDevData } from './data';
import { demoLogins } from './demo/people';
import { startMetro } from './metro';
import { metroProxy } from './metro-proxy';
import { startDemo } from './start-demo';

const loopback = '127.0.0.1';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Error('This machine is on no network, so --lan has no address to open.');
  return found.address;
}

function readOptions() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      port: { type: 'string', default: '3000' },
    },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000)
    throw new Error('--port takes a number from 1024 to 65000.');
  return { ...values, port };
}

async function run() {
  const options = readOptions();
  const data = await openDevData(options);
  const host = options.lan ? lanAddress() : loopback;
  const port = await getPort({ host, port: portNumbers(options.port, options.port + 100) });
  const url = `http://${host}:${port}`;
  const missing = await missingPrograms();
  console.log('Starting Luuri. The first run also makes the demo company.');
  if (port !== options.port) console.log(`Port ${options.port} is busy, so this run uses ${port}.`);
  if (missing.length > 0) console.log(`Not installed, so a stand-in does the job: ${missing.join(', ')}.`);

  const metro = await startMetro(options.lan ? url : undefined);
  // All the rest lives in this process, and the server is built to be stopped at any moment.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => metro.stop().then(() => process.exit(0)));

  const demo = await startDemo(
    { ...data, host, port },
    {
      log: createLogger(process.env.LOG_LEVEL ?? 'warn'),
      speech: missing.includes('espeak-ng') ? standInSpeech : espeakSpeech,
      converter: missing.includes('ffmpeg') ? standInConverter : ffmpegConverter,
      webApp: metroProxy(metro.url),
    },
  ).catch((error: unknown) => {
    throw new Error(`${withoutQuery(error)}\nTo start from an empty database: npm run dev -- --reset`);
  });
  demo.mailbox.onMail(({ to, subject, code }) =>
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`),
  );

  console.log(
    [
      '\nLuuri is running.\n',
      `  Console   ${url}/console   start here: phones, mailbox and a two-minute guide`,
      `  App       ${url}/app/`,
      ...(options.lan ? [`  Expo      exp://${host}:${new URL(metro.url).port}`] : []),
      '\nSign in as one of these. The code is printed here and shown in the console.\n',
      ...Object.values(demoLogins).map(({ email, about }) => `  ${email.padEnd(24)}${about}`),
      '\nThe app takes up to a minute to build when it first opens. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
