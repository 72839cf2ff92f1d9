import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { ROOT } from '../../dev/build/expo';
import { startBackend } from '../../dev/local/backend';
import { query, scratchDatabase } from '../../dev/local/postgres';

export const newEmail = () => `owner-${randomUUID()}@example.com`;
export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
export const statuses = (replies) => replies.map((reply) => reply.status).sort();
export const refusal = (status, code) => ({ status, body: { code } });

/** Waits for something that the server does after it has replied. */
export async function eventually(check) {
  for (let tries = 400; ; tries--) {
    try {
      return await check();
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 25));
    }
  }
}

export async function request(url, route, body, token) {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** The real server for one test file, on its own database and SMTP inbox, with a clock that tests can move on. */
export function realServer() {
  let ahead = 0;
  const server = {
    mails: [],
    beforeMail: null,
    pass: (seconds) => void (ahead += seconds * 1000),
    call: (route, body, token) => request(server.backend.url, route, body, token),
    sql: (text, values) => query(server.database.url, text, values),
    mailsTo: (address) => server.mails.filter(({ to }) => to.includes(address)),
    mailsAbout: (reference) => server.mails.filter(({ subject }) => subject.includes(reference)),
    requestCode: (email) => server.call('POST /auth/email/request', { email }),
    verify: (email, code) => server.call('POST /auth/email/verify', { email, code }),

    async codeFor(email) {
      expect((await server.requestCode(email)).status).toBe(200);
      return server
        .mailsTo(email.trim().toLowerCase())
        .at(-1)
        .text.match(/^\d{6}$/m)[0];
    },

    async signIn(email = newEmail()) {
      const { body } = await server.verify(email, await server.codeFor(email));
      const call = (route, data) => server.call(route, data, body.token);
      return {
        ...body,
        call,
        push: async (...records) => (await call('POST /sync', { records })).body,
        pull: async (since = 0) => (await call(`GET /sync?since=${since}`)).body,
      };
    },

    outboxEmpties: () =>
      eventually(async () => expect(await server.sql('select from staff_mail')).toEqual([])),

    async staff(...args) {
      const options = { cwd: ROOT, env: { ...process.env, DATABASE_URL: server.database.url } };
      return (await promisify(execFile)('npm', ['run', '--silent', 'staff', '--', ...args], options)).stdout;
    },

    /** Every row of every table, as text. */
    dump: async () =>
      (await server.sql(`select schema_to_xml('public', true, false, '')::text as rows`))[0].rows,
  };

  beforeAll(async () => {
    server.database = await scratchDatabase();
    server.backend = await startBackend({
      databaseUrl: server.database.url,
      previewUrl: 'bidtayaar://sign-in',
      now: () => new Date(Date.now() + ahead),
      async receiveMail(mail) {
        await server.beforeMail?.(mail);
        server.mails.push(mail);
      },
    });
  });
  afterEach(() => void (server.beforeMail = null));
  afterAll(async () => {
    await server.backend?.stop();
    await server.database?.drop();
  });
  return server;
}

export function mailIsDown() {
  throw Object.assign(new Error('Try later'), { responseCode: 451 });
}
