import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { sessions, users } from '../db/schema';
import { withUserLock } from '../db/withUserLock';
import { queueStaffMail } from '../help/outbox';
import { IS_OPEN, requestsOf } from '../help/requests';
import { after, DAY } from '../time';

// How long the account's other phones can still learn that it was deleted, and wipe themselves.
const DELETION_NOTICE = 365 * DAY;

export function accountRoutes(app: FastifyInstance, { db, now }: Context, sendStaffMail: () => void): void {
  app.post('/auth/signout', async ({ caller }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    return { ok: true };
  });

  app.delete('/account', async ({ caller: { userId } }) => {
    await withUserLock(db, userId, async (tx) => {
      for (const { reference } of await requestsOf(tx, userId, IS_OPEN))
        await queueStaffMail(tx, 'stop', reference);
      await tx
        .update(sessions)
        .set({ expiresAt: after(now(), DELETION_NOTICE) })
        .where(eq(sessions.userId, userId));
      await tx.delete(users).where(eq(users.id, userId));
    });
    sendStaffMail();
    return { ok: true };
  });
}
