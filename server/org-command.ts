import { systemClock } from './clock';
import { migrateDatabase, openDatabase } from './database/database';
import { createLogger } from './logger';
import { subcommands } from './operator/subcommands';
import { runProgram } from './run-program';
import { databaseSettings, readSettings } from './settings';

const usage = Object.entries(subcommands)
  .map(([name, subcommand]) => `  npm run org -- ${name} ${subcommand?.usage}`.trimEnd())
  .join('\n');

runProgram(async () => {
  const [name = 'help', ...args] = process.argv.slice(2);
  if (['help', '--help'].includes(name) || args.includes('--help')) return console.log(`Usage:\n${usage}`);
  const subcommand = Object.hasOwn(subcommands, name) && subcommands[name];
  if (!subcommand) throw new Error(`There is no subcommand "${name}". Usage:\n${usage}`);

  const { DATABASE_URL } = readSettings(databaseSettings);
  await migrateDatabase(DATABASE_URL);
  const db = openDatabase(DATABASE_URL, createLogger('error'), 1);
  console.log(await subcommand.run(args, { db, clock: systemClock }));
  await db.$client.end();
});
