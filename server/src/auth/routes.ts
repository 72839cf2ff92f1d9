import {
  codeEntrySchema,
  codeRequestSchema,
  googleCallbackSchema,
  googleExchangeSchema,
  googleStartSchema,
  idTokenSchema,
} from '@bidtayaar/core/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { checked } from '../http/checked';
import { Refusal } from '../http/errors';
import { spend } from '../http/quotas';
import { sendCode, signInWithCode } from './emailCodes';
import { connectGoogle, type Google } from './google';
import { openSession } from './sessions';
import { userWithGoogle } from './users';

export function authRoutes(app: FastifyInstance, context: Context): void {
  const connection = context.settings.google && connectGoogle(context.settings.google);
  const capped = {
    onRequest: (request: FastifyRequest): Promise<void> => spend(context, 'signInCallsPerIp', request.ip),
  };

  function google(): Google {
    if (!connection) throw new Refusal('google_unavailable');
    return connection;
  }

  app.post('/auth/email/request', capped, async (request) => {
    const { email, language } = checked(codeRequestSchema, request.body);
    await sendCode(context, email, language);
    return { ok: true };
  });

  app.post('/auth/email/verify', capped, async (request) => {
    const { email, code } = checked(codeEntrySchema, request.body);
    return signInWithCode(context, email, code);
  });

  app.post('/auth/google/start', capped, async (request) => {
    const { state, codeChallenge } = checked(googleStartSchema, request.body);
    return { url: google().authorizeUrl(state, codeChallenge) };
  });

  app.get('/auth/google/callback', async (request, reply) => {
    return reply.redirect(google().returnUrl(checked(googleCallbackSchema, request.query)));
  });

  app.post('/auth/google/exchange', capped, async (request) => {
    const { code, codeVerifier } = checked(googleExchangeSchema, request.body);
    return { idToken: await google().exchange(code, codeVerifier) };
  });

  app.post('/auth/google', capped, async (request) => {
    const { idToken } = checked(idTokenSchema, request.body);
    const identity = await google().identify(idToken);
    return context.db.transaction(async (tx) =>
      openSession(tx, await userWithGoogle(tx, identity), context.now()),
    );
  });
}
