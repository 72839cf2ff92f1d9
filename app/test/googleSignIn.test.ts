import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { googleSignIn } from '../src/features/account/googleSignIn';
import { phoneServices } from '../src/services/phone';

function signInWith(browserResult) {
  const api = {
    startGoogle: jest.fn(async (state) => ({ url: state })),
    exchangeGoogleCode: jest.fn(async (code) => ({ idToken: `token for ${code}` })),
    signInWithGoogle: async (idToken) => ({ idToken }),
  };
  openAuthSessionAsync.mockImplementation(async (state, returnUrl) => browserResult(state, returnUrl));
  return { api, outcome: googleSignIn(api, phoneServices) };
}

test('the code is read from the app’s own link and traded with the verifier that matches the challenge', async () => {
  const { api, outcome } = signInWith((state, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?state=${state}&code=4%2Fab#`,
  }));
  expect(await outcome).toEqual({ idToken: 'token for 4/ab' });
  const verifier = api.exchangeGoogleCode.mock.lastCall[1];
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(api.startGoogle.mock.lastCall[1]);
});

test('a link with another state is refused', async () => {
  const { api, outcome } = signInWith((_, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?state=other&code=1`,
  }));
  await expect(outcome).rejects.toThrow('google_refused');
  expect(api.exchangeGoogleCode).not.toHaveBeenCalled();
});

test('closing the browser is no error', async () => {
  expect(await signInWith(() => ({ type: 'cancel' })).outcome).toBeNull();
});
