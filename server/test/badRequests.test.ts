import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { realServer, refusal } from './harness';
import { changed, helpRequest, item, plan } from './samples';

const server = realServer();
const OPEN = ['email/request', 'email/verify', 'google', 'google/start', 'google/exchange'].map(
  (path) => `POST /auth/${path}`,
);
const WITH_BODY = ['POST /sync', 'POST /help-requests', 'PUT /research-consent'];

test.each([
  ...WITH_BODY,
  'GET /sync',
  'GET /help-requests',
  `POST /help-requests/${randomUUID()}/withdraw`,
  'POST /auth/signout',
  'DELETE /account',
])('%s needs a token', async (route) => {
  for (const token of [undefined, 'not-a-token'])
    expect(await server.call(route, undefined, token)).toMatchObject(refusal(401, 'unauthenticated'));
});

test.each([...OPEN, ...WITH_BODY])('%s refuses a malformed or oversized body', async (route) => {
  const owner = await server.signIn();
  for (const body of [
    undefined,
    '',
    '{',
    'null',
    '[]',
    '{}',
    '{"email":["a@example.com"],"records":7}',
    '{"__proto__":{}}',
  ]) {
    expect(await owner.call(route, body)).toMatchObject(refusal(400, 'invalid_request'));
  }
  expect(await owner.call(route, { padding: 'x'.repeat(1024 * 1024) })).toMatchObject(
    refusal(413, 'too_large'),
  );
});

test.each([
  ['GET /sync?since=-1', 400],
  ['GET /sync?since=1&since=2', 400],
  [`GET /sync?since=${'9'.repeat(30)}`, 400],
  ['POST /help-requests/1/withdraw', 400],
  ['GET /auth/google/callback', 400],
  ['GET /nowhere', 404],
])('%s is %d', async (route, status) => {
  expect(await (await server.signIn()).call(route)).toMatchObject({
    status,
    body: { code: expect.any(String) },
  });
});

test('no value in any field gives a server error', async () => {
  const owner = await server.signIn();
  const parent = plan();
  const odd = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('\u0000', 'a\udc00', '\ud83d\u0000\ude00', 1e308, -1, 0.5),
    fc.record({ unreadable: fc.constantFrom('\u0000', '\ud83d') }),
  );
  await fc.assert(
    fc.asyncProperty(odd, fc.constantFrom(...Object.keys(helpRequest())), async (value, field) => {
      const records = [parent, item(parent)].flatMap((record) => [
        ...Object.keys(record).map((key) => ({ ...record, [key]: value })),
        ...Object.keys(record.data).map((key) => changed(record, Date.now(), { [key]: value })),
      ]);
      expect((await owner.call('POST /sync', { records: [parent, ...records] })).status).toBeLessThan(500);
      const request = helpRequest({ [field]: value });
      const { status } = await owner.call('POST /help-requests', request);
      expect(status).toBeLessThan(500);
      if (status === 200) await owner.call(`POST /help-requests/${request.id}/withdraw`);
    }),
    { seed: 7, numRuns: 150 },
  );
});
