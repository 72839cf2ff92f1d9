import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@bidtayaar/core/api';
import type { FastifyError, FastifyInstance } from 'fastify';

export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, more: Omit<ErrorBody, 'code'> = {}) {
    super(code);
    this.body = { code, ...more };
  }
}

/** An error's kind and place. Its message may quote a query's values or an address, so that stays out of logs. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const { code } = (error.cause ?? error) as { code?: string };
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1, 6);
  return { error: error.constructor.name, code, at: frames?.map((frame) => frame.trim()) };
}

export function handleErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    if (error instanceof Refusal) {
      const { body } = error;
      if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
      return reply.code(ERROR_STATUS[body.code]).send(body);
    }
    if (error.statusCode && error.statusCode < 500) {
      const code = error.statusCode === ERROR_STATUS.too_large ? 'too_large' : 'invalid_request';
      return reply.code(error.statusCode).send({ code, detail: error.message } satisfies ErrorBody);
    }
    request.log.error({ ...loggable(error), route: request.routeOptions.url }, 'Request failed');
    return reply.code(ERROR_STATUS.server_error).send({ code: 'server_error' } satisfies ErrorBody);
  });
}
