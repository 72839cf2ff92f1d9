import * as v from 'valibot';
import { plainForm } from '../text/normalise';

export const emailSchema = v.pipe(
  v.string(),
  v.transform((typed) => plainForm(typed).trim().toLowerCase()),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/\.[a-z0-9-]{2,}$/),
);

/** An Indian mobile or landline, however it is spaced or prefixed, as +91 and ten digits. */
export const phoneSchema = v.pipe(
  v.string(),
  v.transform((typed) => plainForm(typed).replace(/[\s().-]/g, '')),
  v.regex(/^(?:\+91|0091|91)?0?[1-9]\d{9}$/),
  v.transform((digits) => `+91${digits.slice(-10)}`),
);

export const CONTACT_METHODS = ['phone', 'email'] as const;

/** The clean form of a phone number or address, or null if the text is not one. */
export function readContact(method: (typeof CONTACT_METHODS)[number], typed: string): string | null {
  const reading = v.safeParse(method === 'email' ? emailSchema : phoneSchema, typed, { abortEarly: true });
  return reading.success ? reading.output : null;
}
