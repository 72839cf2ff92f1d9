import { sessionSchema, type Session } from '@bidtayaar/core/api';
import * as v from 'valibot';
import type { TokenVault } from '../../services/types';

/**
 * The token is kept with its owner, so that no crash can pair it with someone else's plans.
 * One that can't be read counts as none, which leads to a new sign-in and loses nothing.
 */
export async function storedSession(vault: TokenVault): Promise<Session | null> {
  const text = await vault.read().catch(() => null);
  const reading = v.safeParse(v.pipe(v.string(), v.parseJson(), sessionSchema), text);
  return reading.success ? reading.output : null;
}
