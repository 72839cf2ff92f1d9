import { and, eq, gt, sql } from 'drizzle-orm';
import { keyedHash } from '../auth/hashes';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { onlyRow } from '../db/onlyRow';
import { quotas } from '../db/schema';
import { after, DAY, HOUR, secondsUntil } from '../time';
import { Refusal } from './errors';

const QUOTAS = {
  codesPerAddress: { limit: 10, period: DAY },
  entriesPerAddress: { limit: 30, period: DAY },
  // Loose, because a mobile network puts many owners behind one address.
  signInCallsPerIp: { limit: 600, period: HOUR },
  helpRequestsPerUser: { limit: 20, period: DAY },
};
type Quota = keyof typeof QUOTAS;

/** Counts one use, and refuses past the limit. Counts live in PostgreSQL, so every copy of the server shares them. */
export async function spend(
  context: Context,
  quota: Quota,
  who: string,
  db: Queries = context.db,
): Promise<void> {
  const { limit, period } = QUOTAS[quota];
  const now = context.now();
  const isCurrent = gt(quotas.expiresAt, now);
  const { used, expiresAt } = onlyRow(
    await db
      .insert(quotas)
      .values({ key: keyedHash(context, quota, who), used: 1, expiresAt: after(now, period) })
      .onConflictDoUpdate({
        target: quotas.key,
        set: {
          used: sql`case when ${isCurrent} then ${quotas.used} + 1 else 1 end`,
          expiresAt: sql`case when ${isCurrent} then ${quotas.expiresAt} else excluded.expires_at end`,
        },
      })
      .returning(),
  );
  if (used > limit) throw new Refusal('rate_limited', { retryAfterSeconds: secondsUntil(expiresAt, now) });
}

export async function refund(context: Context, quota: Quota, who: string): Promise<void> {
  await context.db
    .update(quotas)
    .set({ used: sql`${quotas.used} - 1` })
    .where(and(eq(quotas.key, keyedHash(context, quota, who)), gt(quotas.used, 0)));
}
