import { emailSchema } from '@bidtayaar/core/api';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';
import { Refusal } from '../http/errors';
import type { GoogleSettings } from '../settings';
import { SECOND } from '../time';

const TIMEOUT_MS = 8 * SECOND;

const claimsSchema = v.object({
  sub: v.pipe(v.string(), v.nonEmpty()),
  exp: v.number(),
  email: emailSchema,
  email_verified: v.literal(true),
  hd: v.optional(v.string()),
});

export interface GoogleIdentity {
  subject: string;
  email: string;
  /** Whether Google runs this mailbox. Otherwise it only knows who held the address once. */
  ownsMailbox: boolean;
}

/** Our side of Google's code flow. */
export interface Google {
  authorizeUrl(state: string, codeChallenge: string): string;
  returnUrl(reply: { state: string; code?: string }): string;
  exchange(code: string, codeVerifier: string): Promise<string>;
  identify(idToken: string): Promise<GoogleIdentity>;
}

export function connectGoogle(settings: GoogleSettings): Google {
  const client = { client_id: settings.clientId, redirect_uri: settings.callbackUrl };
  const keys = createRemoteJWKSet(new URL(settings.keysUrl), { timeoutDuration: TIMEOUT_MS });

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw new Refusal(isTokenAtFault ? 'google_refused' : 'google_unreachable');
    });

  return {
    authorizeUrl(state, codeChallenge): string {
      const query = new URLSearchParams({
        ...client,
        state,
        response_type: 'code',
        scope: 'openid email',
        prompt: 'select_account',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return `${settings.authorizeUrl}?${query}`;
    },

    returnUrl: ({ state, code }) =>
      `${settings.appUrl}?${new URLSearchParams(code ? { state, code } : { state })}`,

    async exchange(code, codeVerifier): Promise<string> {
      const body = new URLSearchParams({
        ...client,
        code,
        code_verifier: codeVerifier,
        client_secret: settings.clientSecret,
        grant_type: 'authorization_code',
      });
      const response = await fetch(settings.tokenUrl, {
        method: 'POST',
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => null);
      if (!response || response.status >= 500) throw new Refusal('google_unreachable');
      const reply: unknown = await response.json().catch(() => null);
      if (!v.is(v.object({ id_token: v.string() }), reply)) throw new Refusal('google_refused');
      return reply.id_token;
    },

    async identify(idToken): Promise<GoogleIdentity> {
      try {
        const checks = { issuer: settings.issuers, audience: settings.clientId, algorithms: ['RS256'] };
        const { sub, email, hd } = v.parse(claimsSchema, (await jwtVerify(idToken, keyFor, checks)).payload);
        return { subject: sub, email, ownsMailbox: email.endsWith('@gmail.com') || hd !== undefined };
      } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('google_refused');
      }
    },
  };
}
