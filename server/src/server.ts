import { SYNC_LIMITS } from '@bidtayaar/core/api';
import cors from '@fastify/cors';
import { sql } from 'drizzle-orm';
import { fastify, LogController } from 'fastify';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { requireSession } from './auth/sessions';
import { startChores } from './chores';
import type { Context } from './context';
import { migrateDatabase, openDatabase } from './db/database';
import { helpRoutes } from './help/routes';
import { handleErrors, loggable } from './http/errors';
import { createMailer } from './mail/mailer';
import { researchRoutes } from './research/routes';
import type { Settings } from './settings';
import { syncRoutes } from './sync/routes';
import { MINUTE } from './time';

export interface Server {
  url: string;
  /** Finishes open requests first. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, now: () => Date = () => new Date()): Promise<Server> {
  const app = fastify({
    logger: { level: settings.logLevel },
    // A request line would hold Google's one-time code, and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SYNC_LIMITS.bodyBytes,
    requestTimeout: MINUTE,
    trustProxy: settings.trustProxy,
  });

  await migrateDatabase(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl, (error) =>
    app.log.warn(loggable(error), 'Database connection lost'),
  );
  const context: Context = { settings, db, mailer: createMailer(settings, app.log), now };
  const chores = startChores(context, app.log);

  app.addHook('onClose', async () => {
    await chores.stop();
    await db.$client.end();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // A phone's HTTP cache would otherwise keep plans and contact details past a wipe.
    reply.header('cache-control', 'no-store');
    // A connection that was busy when closing began would be kept alive, and hold the server open.
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  handleErrors(app);
  if (settings.corsOrigins) {
    await app.register(cors, { origin: settings.corsOrigins, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  }

  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { ok: true };
  });
  authRoutes(app, context);
  await app.register(async (signedIn) => {
    requireSession(signedIn, context);
    syncRoutes(signedIn, context);
    helpRoutes(signedIn, context, chores.sendStaffMail);
    researchRoutes(signedIn, context);
    accountRoutes(signedIn, context, chores.sendStaffMail);
  });

  const url = await app.listen({ host: settings.host, port: settings.port });
  return { url, stop: () => app.close() };
}
