import { researchConsentSchema } from '@bidtayaar/core/api';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { researchRows, users } from '../db/schema';
import { withUserLock } from '../db/withUserLock';
import { checked } from '../http/checked';
import { refreshResearchRow } from './researchRow';

export function researchRoutes(app: FastifyInstance, { db, now }: Context): void {
  app.put('/research-consent', async (request) => {
    const { consent } = checked(researchConsentSchema, request.body);
    await withUserLock(db, request.caller.userId, async (tx, user) => {
      const researchConsentAt = consent ? (user.researchConsentAt ?? now()) : null;
      await tx.update(users).set({ researchConsentAt }).where(eq(users.id, user.id));
      if (consent) await refreshResearchRow(tx, user.id);
      else await tx.delete(researchRows).where(eq(researchRows.userId, user.id));
    });
    return { consent };
  });
}
