import { lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from './context';
import { loginCodes, quotas, sessions } from './db/schema';
import { sendQueuedMail } from './help/outbox';
import { loggable } from './http/errors';
import { SECOND } from './time';

const EVERY_MS = 30 * SECOND;

interface Chores {
  /** Sends queued mail now, without waiting for the next round. */
  sendStaffMail(): void;
  stop(): Promise<void>;
}

async function removeExpiredRows({ db, now }: Context): Promise<void> {
  for (const table of [sessions, loginCodes, quotas])
    await db.delete(table).where(lt(table.expiresAt, now()));
}

/** Background work. Every copy of the server does it, and row locks keep them apart. */
export function startChores(context: Context, log: FastifyBaseLogger): Chores {
  const stopping = new AbortController();
  const running = new Map<unknown, Promise<void>>();

  function start(chore: (context: Context, stopping: AbortSignal) => Promise<void>): void {
    if (running.has(chore)) return;
    const work = chore(context, stopping.signal).catch((error: unknown) =>
      log.error(loggable(error), `${chore.name} failed`),
    );
    running.set(
      chore,
      work.finally(() => running.delete(chore)),
    );
  }

  const startAll = (): void => [sendQueuedMail, removeExpiredRows].forEach(start);
  const timer = setInterval(startAll, EVERY_MS).unref();
  startAll();

  return {
    // A round already under way may have looked before this mail was queued.
    sendStaffMail: () => void Promise.resolve(running.get(sendQueuedMail)).then(() => start(sendQueuedMail)),
    async stop(): Promise<void> {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(running.values());
    },
  };
}
