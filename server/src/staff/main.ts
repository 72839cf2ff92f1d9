import { runCommand } from '../command';
import { openDatabase } from '../db/database';
import { readDatabaseUrl } from '../settings';
import { staffCommand } from './commands';

runCommand(async (env) => {
  const db = openDatabase(readDatabaseUrl(env), console.error);
  const { ok, text } = await staffCommand(db, process.argv.slice(2));
  await db.$client.end();
  console[ok ? 'log' : 'error'](text);
  process.exitCode = ok ? 0 : 1;
});
