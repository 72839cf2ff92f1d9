import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { helpRequests, staffMail } from '../db/schema';
import { Refusal } from '../http/errors';
import type { Letter } from '../mail/mailer';
import { newRequestLetter, stopContactLetter } from '../mail/staffLetters';

type Queued = typeof staffMail.$inferSelect;

/** Call inside the transaction that makes the change, so that neither happens without the other. */
export async function queueStaffMail(tx: Queries, kind: Queued['kind'], reference: string): Promise<void> {
  await tx.insert(staffMail).values({ kind, reference });
}

/** Null for a request that was withdrawn or deleted while its mail waited. */
async function letterFor(tx: Queries, { kind, reference }: Queued): Promise<Letter | null> {
  if (kind === 'stop') return stopContactLetter(reference);
  const [request] = await tx
    .select()
    .from(helpRequests)
    .where(and(eq(helpRequests.reference, reference), ne(helpRequests.status, 'withdrawn')));
  return request ? newRequestLetter(request) : null;
}

/** Tries the first mail after `lastId`, and gives its id. One that fails stays queued for the next round. */
function tryNext({ db, mailer, settings }: Context, lastId: number): Promise<number | null> {
  return db.transaction(async (tx) => {
    const [queued] = await tx
      .select()
      .from(staffMail)
      .where(gt(staffMail.id, lastId))
      .orderBy(staffMail.id)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!queued) return null;
    const letter = await letterFor(tx, queued);
    try {
      if (letter) await mailer.send(settings.staffEmail, letter);
      await tx.delete(staffMail).where(eq(staffMail.id, queued.id));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    return queued.id;
  });
}

export async function sendQueuedMail(context: Context, stopping: AbortSignal): Promise<void> {
  let lastId: number | null = 0;
  while (lastId !== null && !stopping.aborted) lastId = await tryNext(context, lastId);
}
