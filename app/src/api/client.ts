import {
  ERROR_STATUS,
  helpRequestSchema,
  idTokenSchema,
  pullReplySchema,
  pushReplySchema,
  researchConsentSchema,
  sessionSchema,
  type ErrorBody,
} from '@bidtayaar/core/api';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { Network } from '../services/types';
import { ApiError } from './errors';
import type { Api } from './types';

const TIMEOUT_MS = 15_000;
const doneSchema = v.object({ ok: v.literal(true) });

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
  if (!response) return new ApiError('offline');
  const code = response.data?.code;
  return new ApiError(code && code in ERROR_STATUS ? code : 'server_error', response.data?.retryAfterSeconds);
}

export function createApi(baseURL: string | undefined, network: Network): Api {
  async function call<Reply>(
    schema: v.GenericSchema<unknown, Reply>,
    request: AxiosRequestConfig,
    token?: string,
  ): Promise<Reply> {
    if (!baseURL) throw new ApiError('not_configured');
    if (!(await network.isConnected())) throw new ApiError('offline');
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await http.request<unknown>({ ...request, headers }).catch((error: unknown) => {
      throw toApiError(error);
    });
    // A Wi-Fi login page answers 200 too, and must not pass for a finished deletion.
    const reply = v.safeParse(schema, data);
    if (!reply.success) throw new ApiError('server_error');
    return reply.output;
  }

  const http = create({ baseURL, timeout: TIMEOUT_MS });
  const post = (url: string, data: object = {}): AxiosRequestConfig => ({ method: 'POST', url, data });

  return {
    requestCode: (email, language) => call(doneSchema, post('/auth/email/request', { email, language })),
    verifyCode: (email, code) => call(sessionSchema, post('/auth/email/verify', { email, code })),
    startGoogle: (state, codeChallenge) =>
      call(v.object({ url: v.string() }), post('/auth/google/start', { state, codeChallenge })),
    exchangeGoogleCode: (code, codeVerifier) =>
      call(idTokenSchema, post('/auth/google/exchange', { code, codeVerifier })),
    signInWithGoogle: (idToken) => call(sessionSchema, post('/auth/google', { idToken })),
    signOut: (token) => call(doneSchema, post('/auth/signout'), token),
    pull: (token, since) => call(pullReplySchema, { url: '/sync', params: { since } }, token),
    push: (token, records) => call(pushReplySchema, post('/sync', { records }), token),
    listHelp: (token) => call(v.array(helpRequestSchema), { url: '/help-requests' }, token),
    submitHelp: (token, request) => call(helpRequestSchema, post('/help-requests', request), token),
    withdrawHelp: (token, id) => call(helpRequestSchema, post(`/help-requests/${id}/withdraw`), token),
    setResearchConsent: (token, consent) =>
      call(researchConsentSchema, { method: 'PUT', url: '/research-consent', data: { consent } }, token),
    deleteAccount: (token) => call(doneSchema, { method: 'DELETE', url: '/account' }, token),
  };
}
