import { readRecord } from '@bidtayaar/core';
import { pullQuerySchema, pushSchema, SYNC_LIMITS } from '@bidtayaar/core/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { withUserLock } from '../db/withUserLock';
import { checked } from '../http/checked';
import { Refusal } from '../http/errors';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(app: FastifyInstance, { db }: Context): void {
  app.get('/sync', async (request) =>
    pull(db, request.caller, checked(pullQuerySchema, request.query).since),
  );

  app.post('/sync', async (request) => {
    const { records } = checked(pushSchema, request.body);
    if (records.length > SYNC_LIMITS.batch) {
      throw new Refusal('too_large', { detail: `A push holds at most ${SYNC_LIMITS.batch} records` });
    }
    const pushed = records.map(readRecord);
    return withUserLock(db, request.caller.userId, (tx, user) => push(tx, user, pushed));
  });
}
