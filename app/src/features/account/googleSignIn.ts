import type { Session } from '@bidtayaar/core/api';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { ApiError } from '../../api/errors';
import type { Api } from '../../api/types';
import type { Services } from '../../services/types';

async function challengeFor(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Google's code flow with PKCE, relayed by our server because Google won't redirect to an app's own scheme.
 * Null when the owner backs out.
 */
export async function googleSignIn(api: Api, { browser, newId }: Services): Promise<Session | null> {
  const state = newId();
  const verifier = newId() + newId();
  const { url } = await api.startGoogle(state, await challengeFor(verifier));

  const returnedTo = await browser.openSignIn(url);
  if (!returnedTo) return null;
  const reply = new URL(returnedTo).searchParams;
  if (reply.get('state') !== state) throw new ApiError('google_refused');
  const code = reply.get('code');
  if (!code) return null;

  const { idToken } = await api.exchangeGoogleCode(code, verifier);
  return api.signInWithGoogle(idToken);
}
