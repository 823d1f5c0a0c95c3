import { resolve } from 'node:path';
import { writeAsteriskConfig } from './asterisk/config/write-config';
import { configSettings } from './asterisk/settings';
import { runProgram } from './run-program';
import { readSettings } from './settings';

runProgram(async () => {
  const [directory, ...rest] = process.argv.slice(2);
  if (!directory || directory.startsWith('-') || rest.length) throw new Error('Usage: npm run asterisk:config -- DIR');
  await writeAsteriskConfig(readSettings(configSettings), directory);
  console.log(`Wrote the configuration and the hold music into ${resolve(directory)}. Restart Asterisk to use them.`);
});
