import { helpDraftSchema, helpSubmissionSchema, type HelpRequest } from '@bidtayaar/core/api';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../context';
import type { HelpRow } from '../db/schema';
import { withUserLock } from '../db/withUserLock';
import { checked } from '../http/checked';
import { requestsOf, submitRequest, withdrawRequest } from './requests';

const idSchema = v.pick(helpDraftSchema, ['id']);

function toReply({ userId: _, consentAt, createdAt, ...fields }: HelpRow): HelpRequest {
  return { ...fields, consentAt: consentAt.toISOString(), createdAt: createdAt.toISOString() };
}

export function helpRoutes(app: FastifyInstance, context: Context, sendStaffMail: () => void): void {
  const { db } = context;

  app.get('/help-requests', async ({ caller }) => (await requestsOf(db, caller.userId)).map(toReply));

  app.post('/help-requests', async ({ caller, body }) => {
    const submission = checked(helpSubmissionSchema, body);
    const row = await withUserLock(db, caller.userId, (tx) =>
      submitRequest(context, tx, caller.userId, submission),
    );
    sendStaffMail();
    return toReply(row);
  });

  app.post('/help-requests/:id/withdraw', async ({ caller, params }) => {
    const { id } = checked(idSchema, params);
    const row = await withUserLock(db, caller.userId, (tx) => withdrawRequest(tx, caller.userId, id));
    sendStaffMail();
    return toReply(row);
  });
}
