import { eq } from 'drizzle-orm';
import { Refusal } from '../http/errors';
import type { Database, Queries } from './database';
import { users, type User } from './schema';

/** Every signed-in write runs in this, which puts one user's writes in a single order. */
export function withUserLock<Result>(
  db: Database,
  userId: string,
  work: (tx: Queries, user: User) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw new Refusal('account_deleted');
    return work(tx, user);
  });
}
