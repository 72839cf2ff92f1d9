import type { Session } from '@bidtayaar/core/api';
import { ApiError, failedWith } from '../../api/errors';
import type { TokenVault } from '../../services/types';
import type { Store } from '../state';
import type { Persistence } from '../storage/persistence';
import { storedSession } from './storedSession';

/** Runs a signed-in call. It rejects if the sign-in ended meanwhile, so a late reply changes nothing. */
export type Authorised = <Reply>(call: (token: string) => Promise<Reply>) => Promise<Reply>;

interface SessionKeeper {
  authorised: Authorised;
  token(): Promise<string | null>;
  keep(session: Session): Promise<void>;
  /** Backs out of a sign-in whose merge was never chosen, leaving the guest's plans alone. */
  backToGuest(): Promise<void>;
  forgetDeletedAccount(): Promise<void>;
}

export function createSessionKeeper(
  store: Store,
  persistence: Persistence,
  vault: TokenVault,
): SessionKeeper {
  let held: Session | null = null;

  function heldToken(): string | null {
    const { account } = store.getState();
    return held && account?.id === held.user.id && account.phase !== 'expired' ? held.token : null;
  }

  async function token(): Promise<string | null> {
    const stored = held ?? (await storedSession(vault));
    held ??= stored;
    return heldToken();
  }

  async function backToGuest(): Promise<void> {
    store.setState({ account: null });
    await vault.clear();
  }

  async function forgetDeletedAccount(): Promise<void> {
    await persistence.wipe();
    persistence.status.setState({ loss: 'accountDeleted' });
  }

  async function reactTo(error: unknown): Promise<void> {
    const { account } = store.getState();
    const wasDeleted = failedWith(error, 'account_deleted');
    if (!account || !(wasDeleted || failedWith(error, 'unauthenticated'))) return;
    if (account.phase === 'choosing') return backToGuest();
    if (!wasDeleted) return store.setState({ account: { ...account, phase: 'expired' } });
    return forgetDeletedAccount();
  }

  const authorised: Authorised = async (call) => {
    const used = await token();
    try {
      if (!used) throw new ApiError('unauthenticated');
      const reply = await call(used);
      if (heldToken() !== used) throw new ApiError('unauthenticated');
      return reply;
    } catch (error) {
      if (heldToken() === used) await reactTo(error);
      throw error;
    }
  };

  async function keep(session: Session): Promise<void> {
    await vault.write(JSON.stringify(session));
    held = session;
  }

  return { authorised, token, keep, backToGuest, forgetDeletedAccount };
}
