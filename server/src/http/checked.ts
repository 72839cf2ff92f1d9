import * as v from 'valibot';
import { Refusal } from './errors';

/** A request's body or query in its clean form, or a refusal that names the wrong field. */
export function checked<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const reading = v.safeParse(schema, input, { abortEarly: true });
  if (reading.success) return reading.output;
  const [issue] = reading.issues;
  const detail = `${v.getDotPath(issue) ?? 'The body'} is missing or not valid`;
  throw new Refusal(issue.message === 'identifier' ? 'identifier_refused' : 'invalid_request', { detail });
}
