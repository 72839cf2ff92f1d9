import { runCommand } from '@bidtayaar/server/src/command';
import { once } from 'node:events';
import { startExpo } from '../build/expo';
import { PORTS } from './addresses';
import { startBackend, type Backend } from './backend';
import { SAMPLE_GOOGLE_ACCOUNT } from './googleStandIn';
import type { Mail } from './inbox';
import { developmentDatabase, PostgresUnavailable } from './postgres';

const previewUrl = `http://localhost:${PORTS.preview}`;

function printMail({ to, subject, text }: Mail): void {
  console.log(`\n--- Mail to ${to.join(', ')}: ${subject}\n${text.trim()}\n---\n`);
}

async function startAccounts(): Promise<Backend | null> {
  try {
    const databaseUrl = await developmentDatabase();
    const backend = await startBackend({
      databaseUrl,
      previewUrl,
      port: PORTS.server,
      receiveMail: printMail,
    });
    console.log(`Server  ${backend.url}`);
    console.log(`Inbox   ${backend.env.SMTP_URL} (each mail is printed here)`);
    console.log(
      `Google  ${backend.google.server.issuer.url} (a stand-in; signs in as ${SAMPLE_GOOGLE_ACCOUNT.email})`,
    );
    return backend;
  } catch (error) {
    if (!(error instanceof PostgresUnavailable)) throw error;
    console.log(`${error.message} Until then the app runs without sign-in.`);
    return null;
  }
}

runCommand(async () => {
  const backend = await startAccounts();
  console.log(`App     ${previewUrl}\n`);
  const expo = startExpo('dev', ['start', '--web', '--localhost', '--port', String(PORTS.preview)]);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await backend?.stop();
  process.exitCode = expo.exitCode ?? 0;
});
