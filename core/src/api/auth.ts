import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { plainForm } from '../text/normalise';
import { emailSchema } from './contact';

export const CODE_RULES = {
  digits: 6,
  validMinutes: 10,
  resendSeconds: 30,
  maxWrong: 5,
  lockMinutes: 15,
} as const;

/** Where the server sends the browser after Google. The scheme is the one in the app's config. */
export const APP_SIGN_IN_URL = 'bidtayaar://sign-in';

export const codeRequestSchema = v.object({
  email: emailSchema,
  language: v.optional(v.picklist(LANGUAGES), 'en'),
});

export const codeEntrySchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string(),
    v.transform((typed) => plainForm(typed).replace(/[\s-]/g, '')),
    v.digits(),
    v.length(CODE_RULES.digits),
  ),
});

const randomText = v.pipe(v.string(), v.regex(/^[\w.~-]{32,128}$/));
const opaqueText = v.pipe(v.string(), v.nonEmpty(), v.maxLength(8192));

export const googleStartSchema = v.object({ state: randomText, codeChallenge: randomText });
export const googleCallbackSchema = v.object({ state: randomText, code: v.optional(opaqueText) });
export const googleExchangeSchema = v.object({ code: opaqueText, codeVerifier: randomText });
export const idTokenSchema = v.object({ idToken: opaqueText });

export const sessionSchema = v.object({
  token: v.string(),
  user: v.object({ id: v.string(), email: v.string() }),
});
export type Session = v.InferOutput<typeof sessionSchema>;
