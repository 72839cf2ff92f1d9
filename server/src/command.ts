import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SettingsError, type Environment } from './settings';

/** The environment, with anything that it lacks taken from a .env file. */
export function environment(): Environment {
  const fromFile = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return { ...fromFile, ...process.env };
}

export function runCommand(command: (env: Environment) => Promise<void>): void {
  command(environment()).catch((error: unknown) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  });
}
