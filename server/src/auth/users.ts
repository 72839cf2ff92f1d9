import { eq } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { onlyRow } from '../db/onlyRow';
import { users, type User } from '../db/schema';
import { Refusal } from '../http/errors';
import type { GoogleIdentity } from './google';

/** The account for a proven address, made if need be, and locked for the rest of the transaction. */
export async function userWithEmail(tx: Queries, email: string): Promise<User> {
  return onlyRow(
    await tx
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

/**
 * The account for a Google identity. An address that Google doesn't run neither joins nor founds one:
 * its earlier holder could otherwise wait inside the account for the present one.
 */
export async function userWithGoogle(
  tx: Queries,
  { subject, email, ownsMailbox }: GoogleIdentity,
): Promise<User> {
  const [known] = await tx.select().from(users).where(eq(users.googleSubject, subject)).for('update');
  if (known) return known;
  if (!ownsMailbox) throw new Refusal('use_email_code');

  const user = await userWithEmail(tx, email);
  if ((user.googleSubject ?? subject) !== subject) throw new Refusal('use_email_code');
  await tx.update(users).set({ googleSubject: subject }).where(eq(users.id, user.id));
  return user;
}
