import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { scratchDatabase } from '../../dev/local/postgres';
import { startServerProcess } from '../../dev/local/serverProcess';
import { readSettings } from '../src/settings';
import { eventually, realServer, refusal, request, times } from './harness';
import { item, plan } from './samples';

const server = realServer();

/** Starts a push on another copy of the server, and holds it after its records are written but before it commits. */
async function pushHeldHalfway() {
  const [owner, copy] = await Promise.all([server.signIn(), startServerProcess(server.backend.env)]);
  await owner.call('PUT /research-consent', { consent: true });
  const blocker = new Client(server.database.url);
  await blocker.connect();
  await blocker.query('begin; lock table research_rows');

  const parent = plan(10, { name: 'Private words' });
  const records = [parent, item(parent)];
  const reply = request(copy.url, 'POST /sync', { records }, owner.token).catch(() => 'no reply');
  const waiting = `from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`;
  await eventually(async () => expect(await server.sql(`select ${waiting}`)).toHaveLength(1));
  return {
    owner,
    copy,
    records,
    reply,
    release: () => blocker.end(),
    cutConnection: () => server.sql(`select pg_terminate_backend(pid) ${waiting}`),
  };
}

test('killing the server during a push keeps none of it, and the retry stores all of it', async () => {
  const { owner, copy, records, reply, release } = await pushHeldHalfway();
  await copy.stop('SIGKILL');
  await release();
  expect(await reply).toBe('no reply');
  expect(await owner.pull()).toMatchObject({ records: [], cursor: 0 });
  await owner.push(...records);
  expect((await owner.pull()).records).toEqual(records);
});

test('SIGTERM lets an open request finish', async () => {
  const { copy, records, reply, release } = await pushHeldHalfway();
  const exit = copy.stop('SIGTERM');
  await eventually(() => expect(fetch(`${copy.url}/health`)).rejects.toThrow());
  await release();
  expect(await reply).toMatchObject({ status: 200, body: { records } });
  expect(await exit).toBe(0);
});

test('a lost database connection fails one request, and the log holds no body, address or token', async () => {
  const { owner, copy, reply, release, cutConnection } = await pushHeldHalfway();
  await cutConnection();
  expect(await reply).toEqual(refusal(500, 'server_error'));
  await release();
  expect((await request(copy.url, 'GET /health')).status).toBe(200);
  await copy.stop();
  expect(copy.output()).toContain('Request failed');
  for (const secret of ['Private words', owner.token, owner.user.email, owner.user.id])
    expect(copy.output()).not.toContain(secret);
});

test('a push stuck behind a stalled transaction gives up its connection', async () => {
  const { copy, reply, release } = await pushHeldHalfway();
  expect(await reply).toEqual(refusal(500, 'server_error'));
  await release();
  await copy.stop();
});

test('three copies can start together on an empty database, without Google', async () => {
  const database = await scratchDatabase();
  const copies = await times(3, () =>
    startServerProcess({ ...server.backend.env, DATABASE_URL: database.url }),
  );
  const replies = await Promise.all(
    copies.map(({ url }) =>
      request(url, 'POST /auth/google/start', { state: randomUUID(), codeChallenge: randomUUID() }),
    ),
  );
  await Promise.all(copies.map((copy) => copy.stop()));
  await database.drop();
  expect(replies).toEqual(Array(3).fill(refusal(404, 'google_unavailable')));
});

test('each missing or wrong setting is named', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL is not set.\nSMTP_URL.*\nMAIL_FROM.*\nSTAFF_EMAIL.*\nCODE_SECRET/,
  );
  expect(() => readSettings({ ...server.backend.env, CODE_SECRET: 'short' })).toThrow(
    /^CODE_SECRET must be at least 32 characters.$/,
  );
  expect(() => readSettings({ ...server.backend.env, GOOGLE_CLIENT_ID: 'id' })).toThrow(
    /GOOGLE_CLIENT_SECRET.*\nPUBLIC_URL/,
  );
});
