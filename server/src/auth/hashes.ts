import { createHash, createHmac } from 'node:crypto';
import type { Context } from '../context';

/** For values that could be guessed from a plain hash: codes, addresses, IP addresses. */
export function keyedHash({ settings }: Context, ...parts: string[]): string {
  return createHmac('sha256', settings.codeSecret).update(parts.join('\n')).digest('base64url');
}

export function tokenHash(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
