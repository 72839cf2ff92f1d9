import type { Language } from '@bidtayaar/core';
import { CODE_RULES, type ErrorCode, type Session } from '@bidtayaar/core/api';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { onlyRow } from '../db/onlyRow';
import { loginCodes } from '../db/schema';
import { Refusal } from '../http/errors';
import { refund, spend } from '../http/quotas';
import { codeLetter } from '../mail/codeLetter';
import { MAIL_DEADLINE_MS } from '../mail/mailer';
import { after, DAY, MINUTE, SECOND, secondsUntil } from '../time';
import { keyedHash } from './hashes';
import { openSession } from './sessions';
import { userWithEmail } from './users';

type CodeRow = typeof loginCodes.$inferSelect;

async function change(db: Queries, addressKey: string, values: Partial<CodeRow>): Promise<void> {
  await db.update(loginCodes).set(values).where(eq(loginCodes.addressKey, addressKey));
}

function refuseBefore(moment: Date | null, now: Date, code: ErrorCode): void {
  const retryAfterSeconds = secondsUntil(moment, now);
  if (retryAfterSeconds > 0) throw new Refusal(code, { retryAfterSeconds });
}

/** Wins the right to send. No lock is held during the sending, so a stalled mail server ties up no connection. */
async function claimSending(context: Context, addressKey: string): Promise<void> {
  const now = context.now();
  const expiresAt = after(now, DAY);
  await context.db.transaction(async (tx) => {
    const { lockedUntil, sentAt, sendingUntil } = onlyRow(
      await tx
        .insert(loginCodes)
        .values({ addressKey, expiresAt })
        .onConflictDoUpdate({ target: loginCodes.addressKey, set: { expiresAt } })
        .returning(),
    );
    refuseBefore(lockedUntil, now, 'sign_in_locked');
    refuseBefore(sentAt && after(sentAt, CODE_RULES.resendSeconds * SECOND), now, 'resend_too_soon');
    refuseBefore(sendingUntil, now, 'resend_too_soon');
    await spend(context, 'codesPerAddress', addressKey, tx);
    await change(tx, addressKey, { sendingUntil: after(now, MAIL_DEADLINE_MS + SECOND) });
  });
}

export async function sendCode(context: Context, email: string, language: Language): Promise<void> {
  const { db, mailer, now } = context;
  const addressKey = keyedHash(context, email);
  await claimSending(context, addressKey);

  const code = String(randomInt(10 ** CODE_RULES.digits)).padStart(CODE_RULES.digits, '0');
  try {
    await mailer.send(email, codeLetter(code, language));
  } catch (error) {
    await change(db, addressKey, { sendingUntil: null });
    await refund(context, 'codesPerAddress', addressKey);
    throw error;
  }
  await change(db, addressKey, {
    sendingUntil: null,
    sentAt: now(),
    codeHash: keyedHash(context, email, code),
  });
}

async function countWrongEntry(
  tx: Queries,
  { addressKey, wrongEntries }: CodeRow,
  now: Date,
): Promise<Refusal> {
  if (wrongEntries + 1 < CODE_RULES.maxWrong) {
    await change(tx, addressKey, { wrongEntries: wrongEntries + 1 });
    return new Refusal('code_wrong');
  }
  const lockedUntil = after(now, CODE_RULES.lockMinutes * MINUTE);
  await change(tx, addressKey, { lockedUntil, wrongEntries: 0, codeHash: null, sentAt: null });
  return new Refusal('sign_in_locked', { retryAfterSeconds: secondsUntil(lockedUntil, now) });
}

export async function signInWithCode(context: Context, email: string, code: string): Promise<Session> {
  const addressKey = keyedHash(context, email);
  const now = context.now();
  const outcome = await context.db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(loginCodes)
      .where(eq(loginCodes.addressKey, addressKey))
      .for('update');
    refuseBefore(row?.lockedUntil ?? null, now, 'sign_in_locked');
    if (!row?.sentAt || now >= after(row.sentAt, CODE_RULES.validMinutes * MINUTE))
      throw new Refusal('code_expired');
    await spend(context, 'entriesPerAddress', addressKey, tx);
    // Returned and not thrown, since a throw would roll the count back.
    if (row.codeHash !== keyedHash(context, email, code)) return countWrongEntry(tx, row, now);

    await change(tx, addressKey, { wrongEntries: 0, codeHash: null, sentAt: null });
    return openSession(tx, await userWithEmail(tx, email), now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
