import { startServer } from '@bidtayaar/server/src/server';
import { readSettings } from '@bidtayaar/server/src/settings';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { localUrl, LOOPBACK } from './addresses';
import { startGoogleStandIn, type GoogleStandIn } from './googleStandIn';
import { startInbox, type Mail } from './inbox';

interface Options {
  databaseUrl: string;
  /** Where the preview is served: the origin that may call the API, and that Google sign-in returns to. */
  previewUrl: string;
  receiveMail(mail: Mail): unknown;
  port?: number;
  now?: () => Date;
}

export interface Backend {
  url: string;
  /** The settings that would start another copy of this server. */
  env: Record<string, string>;
  google: GoogleStandIn;
  stop(): Promise<void>;
}

export function localSettings(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'BidTayaar <no-reply@bidtayaar.example>',
    STAFF_EMAIL: 'staff@bidtayaar.example',
    CODE_SECRET: randomUUID(),
    HOST: LOOPBACK,
    PORT: '0',
    LOG_LEVEL: 'error',
  };
}

/** The port must be known before the server starts, since Google's callback address names it. */
async function freePort(): Promise<number> {
  const probe = createServer().listen(0, LOOPBACK);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real server on loopback, with a local inbox and Google stand-in handed to it. */
export async function startBackend({
  databaseUrl,
  previewUrl,
  receiveMail,
  now,
  ...options
}: Options): Promise<Backend> {
  const port = options.port ?? (await freePort());
  const [inbox, standIn] = await Promise.all([startInbox(receiveMail), startGoogleStandIn()]);
  const env = localSettings(databaseUrl, inbox.url);
  const google = {
    ...standIn.settings,
    appUrl: previewUrl,
    callbackUrl: `${localUrl(port)}/auth/google/callback`,
  };
  const server = await startServer({ ...readSettings(env), port, google, corsOrigins: [previewUrl] }, now);

  return {
    url: server.url,
    env,
    google: standIn,
    async stop(): Promise<void> {
      await server.stop();
      await Promise.all([inbox.stop(), standIn.server.stop()]);
    },
  };
}
