import type { Language, SyncRecord } from '@bidtayaar/core';
import type { HelpRequest, HelpSubmission, PullReply, PushReply, Session } from '@bidtayaar/core/api';

/** The server, as the app sees it. Every call rejects with an `ApiError`, and none retries. */
export interface Api {
  requestCode(email: string, language: Language): Promise<unknown>;
  verifyCode(email: string, code: string): Promise<Session>;
  startGoogle(state: string, codeChallenge: string): Promise<{ url: string }>;
  exchangeGoogleCode(code: string, codeVerifier: string): Promise<{ idToken: string }>;
  signInWithGoogle(idToken: string): Promise<Session>;
  signOut(token: string): Promise<unknown>;
  pull(token: string, since: number): Promise<PullReply>;
  push(token: string, records: SyncRecord[]): Promise<PushReply>;
  listHelp(token: string): Promise<HelpRequest[]>;
  submitHelp(token: string, request: HelpSubmission): Promise<HelpRequest>;
  withdrawHelp(token: string, id: string): Promise<HelpRequest>;
  setResearchConsent(token: string, consent: boolean): Promise<{ consent: boolean }>;
  deleteAccount(token: string): Promise<unknown>;
}
