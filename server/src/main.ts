import { runCommand } from './command';
import { startServer } from './server';
import { readSettings } from './settings';

runCommand(async (env) => {
  const server = await startServer(readSettings(env));
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.stop());
});
