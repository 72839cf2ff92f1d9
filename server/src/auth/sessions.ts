import type { Session } from '@bidtayaar/core/api';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { sessions, users, type User } from '../db/schema';
import { Refusal } from '../http/errors';
import { after, DAY } from '../time';
import { tokenHash } from './hashes';

const SESSION_LIFE = 180 * DAY;

/** Who is calling, with enough of their account to answer a pull that has nothing new. */
export interface Caller {
  userId: string;
  tokenHash: string;
  revision: number;
  researchConsent: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export async function openSession(tx: Queries, { id, email }: User, now: Date): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ tokenHash: tokenHash(token), userId: id, expiresAt: after(now, SESSION_LIFE) });
  return { token, user: { id, email } };
}

/** Makes every route of `app` need a bearer token. It is checked before the body is read. */
export function requireSession(app: FastifyInstance, { db, now }: Context): void {
  const findSession = db
    .select({
      userId: sessions.userId,
      isCurrent: sql<boolean>`${sessions.expiresAt} > ${sql.placeholder('now')}`,
      revision: users.revision,
      researchConsent: sql<boolean>`${users.researchConsentAt} is not null`,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('hash')))
    .prepare('find_session');

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('unauthenticated');
    const hash = tokenHash(token);
    const [session] = await findSession.execute({ hash, now: now().toISOString() });
    if (!session?.isCurrent) throw new Refusal('unauthenticated');
    const { userId, revision, researchConsent } = session;
    if (userId === null || revision === null) throw new Refusal('account_deleted');
    request.caller = { userId, tokenHash: hash, revision, researchConsent };
  });
}
