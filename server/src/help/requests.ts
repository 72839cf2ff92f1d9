import { MAX_OPEN_REQUESTS, OPEN_STATUSES, type HelpSubmission } from '@bidtayaar/core/api';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { onlyRow } from '../db/onlyRow';
import { helpRequests, type HelpRow } from '../db/schema';
import { Refusal } from '../http/errors';
import { spend } from '../http/quotas';
import { queueStaffMail } from './outbox';

export const IS_OPEN: SQL = inArray(helpRequests.status, OPEN_STATUSES);

export function requestsOf(db: Queries, userId: string, which?: SQL): Promise<HelpRow[]> {
  return db
    .select()
    .from(helpRequests)
    .where(and(eq(helpRequests.userId, userId), which))
    .orderBy(desc(helpRequests.createdAt));
}

export async function submitRequest(
  context: Context,
  tx: Queries,
  userId: string,
  submission: HelpSubmission,
): Promise<HelpRow> {
  // Before the limit, so that a second tap after a timeout gets the request that the first one made.
  const [existing] = await requestsOf(tx, userId, eq(helpRequests.id, submission.id));
  if (existing) return existing;
  if ((await requestsOf(tx, userId, IS_OPEN)).length >= MAX_OPEN_REQUESTS)
    throw new Refusal('too_many_open_requests');
  await spend(context, 'helpRequestsPerUser', userId, tx);

  const reference = `BT-${randomBytes(5).toString('hex').toUpperCase()}`;
  const now = context.now();
  await queueStaffMail(tx, 'new', reference);
  return onlyRow(
    await tx
      .insert(helpRequests)
      .values({ ...submission, userId, reference, status: 'submitted', consentAt: now, createdAt: now })
      .returning(),
  );
}

/** Without consent there is no reason to keep the details, so they go too. */
export async function withdrawRequest(tx: Queries, userId: string, id: string): Promise<HelpRow> {
  const [request] = await requestsOf(tx, userId, eq(helpRequests.id, id));
  if (!request) throw new Refusal('not_found');
  if (request.status === 'withdrawn') return request;

  await queueStaffMail(tx, 'stop', request.reference);
  return onlyRow(
    await tx
      .update(helpRequests)
      .set({ status: 'withdrawn', name: '', contactValue: '', district: '', note: '' })
      .where(eq(helpRequests.reference, request.reference))
      .returning(),
  );
}
