import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './addresses';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
}

export interface Inbox {
  url: string;
  stop(): Promise<void>;
}

/** A real SMTP server that delivers nowhere. A mail is refused if `receive` throws. */
export async function startInbox(receive: (mail: Mail) => unknown): Promise<Inbox> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done): void {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => receive({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  // A sender that gives up resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
