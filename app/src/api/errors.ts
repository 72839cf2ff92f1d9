import type { ErrorCode } from '@bidtayaar/core/api';

type FailureCode = ErrorCode | 'offline' | 'not_configured';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly retryAfterSeconds: number;

  constructor(code: FailureCode, retryAfterSeconds = 0) {
    super(code);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function failedWith(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
