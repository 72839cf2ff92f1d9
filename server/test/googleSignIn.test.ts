import { createHash, randomUUID } from 'node:crypto';
import { SAMPLE_GOOGLE_ACCOUNT } from '../../dev/local/googleStandIn';
import { newEmail, realServer, refusal } from './harness';

const server = realServer();

function idToken(claims) {
  const { settings, server: standIn } = server.backend.google;
  const usual = {
    aud: settings.clientId,
    sub: randomUUID(),
    email: newEmail(),
    email_verified: true,
    hd: 'example.com',
  };
  return standIn.issuer.buildToken({
    scopesOrTransform: (_, payload) => Object.assign(payload, usual, claims),
  });
}
const signIn = async (claims) => server.call('POST /auth/google', { idToken: await idToken(claims) });

async function authorise(verifier) {
  const state = randomUUID();
  const codeChallenge = createHash('sha256').update(verifier).digest('base64url');
  const redirect = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');
  const { body } = await server.call('POST /auth/google/start', { state, codeChallenge });
  const appLink = await redirect(await redirect(body.url));
  expect(appLink).toMatch(`bidtayaar://sign-in?state=${state}&code=`);
  return new URL(appLink).searchParams.get('code');
}

test('the relay ends in a session', async () => {
  const codeVerifier = randomUUID() + randomUUID();
  const exchange = await server.call('POST /auth/google/exchange', {
    code: await authorise(codeVerifier),
    codeVerifier,
  });
  expect((await server.call('POST /auth/google', exchange.body)).body.user.email).toBe(
    SAMPLE_GOOGLE_ACCOUNT.email,
  );
});

test('a code is useless without its verifier', async () => {
  const code = await authorise(randomUUID() + randomUUID());
  const reply = await server.call('POST /auth/google/exchange', {
    code,
    codeVerifier: randomUUID() + randomUUID(),
  });
  expect(reply).toMatchObject(refusal(400, 'google_refused'));
});

test.each([
  { iss: 'https://other.example' },
  { aud: 'another-app' },
  { exp: 1 },
  { exp: undefined },
  { email_verified: false },
])('a token with %o is refused', async (claims) =>
  expect(await signIn(claims)).toMatchObject(refusal(400, 'google_refused')),
);

test('a token with another token’s signature, or none, is refused', async () => {
  const [header, payload] = (await idToken()).split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [
    `${header}.${payload}.${(await idToken()).split('.')[2]}`,
    `${unsigned}.${payload}.`,
  ]) {
    expect(await server.call('POST /auth/google', { idToken: token })).toMatchObject(
      refusal(400, 'google_refused'),
    );
  }
});

test.each([{ email: newEmail() }, { email: `${randomUUID()}@gmail.com`, hd: undefined }])(
  'Google joins an address that it runs, and from then on goes by subject (%#)',
  async (claims) => {
    const { user } = await server.signIn(claims.email);
    const sub = randomUUID();
    expect((await signIn({ ...claims, sub })).body.user).toEqual(user);
    expect((await signIn({ sub, email: newEmail() })).body.user).toEqual(user);
    expect(await signIn(claims)).toMatchObject(refusal(409, 'use_email_code'));
  },
);

test('any other address needs the emailed code, whether or not it has an account', async () => {
  const { user } = await server.signIn();
  for (const email of [user.email, newEmail()]) {
    expect(await signIn({ email, hd: undefined })).toMatchObject(refusal(409, 'use_email_code'));
  }
});
