/** Each refusal that the server gives, with its HTTP status. The app words the code in the owner's language. */
export const ERROR_STATUS = {
  invalid_request: 400,
  identifier_refused: 400,
  email_refused: 400,
  code_wrong: 400,
  code_expired: 400,
  google_refused: 400,
  unauthenticated: 401,
  not_found: 404,
  google_unavailable: 404,
  use_email_code: 409,
  too_many_open_requests: 409,
  account_deleted: 410,
  too_large: 413,
  resend_too_soon: 429,
  sign_in_locked: 429,
  rate_limited: 429,
  server_error: 500,
  google_unreachable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  /** For a developer: which part of the request was wrong. */
  detail?: string;
  retryAfterSeconds?: number;
}
