import crypto from 'node:crypto';
import { mailIsDown, newEmail, realServer, refusal, statuses, times } from './harness';

const server = realServer();
const wrong = (code) => (code === '000000' ? '000001' : '000000');
const [MINUTE, DAY] = [60, 86_400];

test('capitals and spaces reach the same account, and a known address gets the same reply as a new one', async () => {
  const { user } = await server.signIn();
  expect((await server.signIn(` ${user.email.toUpperCase()} `)).user).toEqual(user);
  expect(await server.requestCode(user.email)).toEqual(await server.requestCode(newEmail()));
});

test.each([
  ['hi', /मिनट/],
  ['ta', /நிமிட/],
  ['bn', /মিনিট/],
  ['mr', /मिनिटे/],
  ['te', /నిమిష/],
  ['en', /10 minutes/],
])('the mail is in %s', async (language, words) => {
  const email = newEmail();
  await server.call('POST /auth/email/request', { email, language });
  expect(server.mailsTo(email)[0].text).toMatch(words);
});

test('a code keeps its leading zeros', async () => {
  jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(42);
  const email = newEmail();
  expect(await server.codeFor(email)).toBe('000042');
  expect((await server.verify(email, '००० ०४२')).status).toBe(200);
});

test('ten parallel right entries give one token, and neither code nor token is stored', async () => {
  const email = newEmail();
  const code = await server.codeFor(email);
  expect(await server.dump()).not.toMatch(new RegExp(`>${code}<|${email}`));

  const replies = await times(10, () => server.verify(email, code));
  expect(statuses(replies)).toEqual([200, ...Array(9).fill(400)]);
  const { token } = replies.find((reply) => reply.status === 200).body;
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(await server.dump()).not.toContain(token);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const codes = [await server.codeFor(early), await server.codeFor(late)];
  server.pass(9 * MINUTE);
  expect((await server.verify(early, codes[0])).status).toBe(200);
  server.pass(MINUTE);
  expect(await server.verify(late, codes[1])).toMatchObject(refusal(400, 'code_expired'));
});

test('four wrong, a resend and one wrong lock sign-in for 15 minutes, even for the right code', async () => {
  const email = newEmail();
  const first = await server.codeFor(email);
  expect(await times(4, () => server.verify(email, wrong(first)))).toMatchObject(
    Array(4).fill(refusal(400, 'code_wrong')),
  );
  server.pass(30);
  const second = await server.codeFor(email);
  expect(await server.verify(email, wrong(second))).toEqual({
    status: 429,
    body: { code: 'sign_in_locked', retryAfterSeconds: 900 },
  });
  expect(await server.verify(email, second)).toMatchObject(refusal(429, 'sign_in_locked'));
  server.pass(14 * MINUTE);
  expect(await server.requestCode(email)).toMatchObject(refusal(429, 'sign_in_locked'));
  server.pass(MINUTE);
  expect((await server.signIn(email)).token).toBeDefined();
});

test('the resend wait holds while a code is outstanding, and not once it is used', async () => {
  const email = newEmail();
  expect(statuses(await times(5, () => server.requestCode(email)))).toEqual([200, 429, 429, 429, 429]);
  expect(await server.requestCode(email)).toMatchObject(refusal(429, 'resend_too_soon'));
  expect(server.mailsTo(email)).toHaveLength(1);
  server.pass(30);
  await server.signIn(email);
  expect((await server.requestCode(email)).status).toBe(200);
});

test.each([
  ['is down', mailIsDown],
  ['stalls', () => new Promise(() => {})],
])('when SMTP %s: 503, no wait is started, and the earlier code is still good', async (_, trouble) => {
  const [withCode, without] = [newEmail(), newEmail()];
  const code = await server.codeFor(withCode);
  server.pass(30);
  server.beforeMail = trouble;
  expect(await Promise.all([withCode, without].map(server.requestCode))).toMatchObject(
    Array(2).fill(refusal(503, 'mail_unavailable')),
  );
  server.beforeMail = null;
  expect((await server.verify(withCode, code)).status).toBe(200);
  expect((await server.requestCode(without)).status).toBe(200);
});

test('an address gets ten codes a day', async () => {
  const email = newEmail();
  for (let count = 0; count < 10; count++) await server.signIn(email);
  expect(await server.requestCode(email)).toMatchObject(refusal(429, 'rate_limited'));
  server.pass(DAY);
  expect((await server.requestCode(email)).status).toBe(200);
});

test('an address gets thirty guesses a day', async () => {
  const email = newEmail();
  for (let round = 0; round < 6; round++) {
    const code = await server.codeFor(email);
    await times(5, () => server.verify(email, wrong(code)));
    server.pass(15 * MINUTE);
  }
  expect(await server.verify(email, await server.codeFor(email))).toMatchObject(refusal(429, 'rate_limited'));
});

test('an IP address gets 600 sign-in calls an hour', async () => {
  server.pass(DAY);
  for (let round = 0; round < 30; round++) {
    expect(statuses(await times(20, () => server.verify(newEmail(), '000000')))).toEqual(Array(20).fill(400));
  }
  expect(await server.requestCode(newEmail())).toMatchObject(refusal(429, 'rate_limited'));
  server.pass(60 * MINUTE);
  expect((await server.requestCode(newEmail())).status).toBe(200);
});

test('a token ends at sign-out or expiry, and signing out leaves other phones alone', async () => {
  const first = await server.signIn();
  const second = await server.signIn(first.user.email);
  await first.call('POST /auth/signout');
  expect([(await first.call('GET /sync')).status, (await second.call('GET /sync')).status]).toEqual([
    401, 200,
  ]);
  server.pass(180 * DAY);
  expect(await second.call('GET /sync')).toMatchObject(refusal(401, 'unauthenticated'));
});
