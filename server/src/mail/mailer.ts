import type { FastifyBaseLogger } from 'fastify';
import { setTimeout as delay } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { loggable, Refusal } from '../http/errors';
import type { Settings } from '../settings';
import { SECOND } from '../time';

// Well inside the 15 seconds that the app waits.
export const MAIL_DEADLINE_MS = 8 * SECOND;

export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a `Refusal` if the mail was not accepted in time. */
  send(to: string, letter: Letter): Promise<void>;
}

function isUnknownRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

/** The transport's timeouts are for each step, and several slow steps could outlast the app's patience. */
async function deadline(): Promise<never> {
  await delay(MAIL_DEADLINE_MS, undefined, { ref: false });
  throw Object.assign(new Error('The mail server is too slow'), { code: 'ETIMEDOUT' });
}

export function createMailer({ smtpUrl, mailFrom }: Settings, log: FastifyBaseLogger): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: MAIL_DEADLINE_MS,
    greetingTimeout: MAIL_DEADLINE_MS,
    socketTimeout: MAIL_DEADLINE_MS,
  });

  return {
    async send(to, letter): Promise<void> {
      try {
        await Promise.race([transport.sendMail({ ...letter, from: mailFrom, to }), deadline()]);
      } catch (error) {
        log.warn(loggable(error), 'Mail was not sent');
        throw new Refusal(isUnknownRecipient(error) ? 'email_refused' : 'mail_unavailable');
      }
    },
  };
}
