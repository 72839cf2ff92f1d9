import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_BUILD = path.join(ROOT, 'dev/dist');

// Expo needs neither its servers nor a desktop for anything here.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function startExpo(project: string, args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, project),
    env: { ...process.env, ...SELF_CONTAINED },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Writes a project's production bundles to its dist folder. */
export async function exportProject(project: string, args: string[] = []): Promise<void> {
  const [exitCode] = await once(startExpo(project, ['export', ...args]), 'exit');
  if (exitCode !== 0) throw new Error(`The export of ${project} failed`);
}
