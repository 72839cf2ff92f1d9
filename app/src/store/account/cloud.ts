import type { PullReply, Session } from '@bidtayaar/core/api';
import type { Api } from '../../api/types';
import type { Services } from '../../services/types';
import { newAccount, ownerOf, type Account, type Store } from '../state';
import type { Persistence } from '../storage/persistence';
import { markEverything, merged, type MergeChoice } from './merge';
import { createSessionKeeper, type Authorised } from './session';
import { createSync, type Sync } from './sync';

/** The life of an account on this phone, from sign-in to deletion. */
export interface Cloud {
  api: Api;
  authorised: Authorised;
  sync: Sync;
  /** The other person whose plans this sign-in would remove. Ask before calling `signIn`. */
  displacedBy(session: Session): Account | null;
  signIn(session: Session): Promise<void>;
  merge(choice: MergeChoice, pages: PullReply[]): void;
  /** Removes the account's data from the phone, synced or not. Before a merge, leaves the guest's plans. */
  signOut(): Promise<void>;
  setResearchConsent(consent: boolean): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createCloud(store: Store, persistence: Persistence, services: Services): Cloud {
  const api = services.connect();
  const keeper = createSessionKeeper(store, persistence, services.vault);
  const { authorised } = keeper;
  const sync = createSync(store, api, authorised, services.now);

  function displacedBy(session: Session): Account | null {
    const owner = ownerOf(store.getState());
    // By address, since the same person has a new id if the server has lost their account.
    return owner?.email === session.user.email ? null : owner;
  }

  async function removeAccountData(): Promise<void> {
    // The language stays, but unstamped, so that it doesn't replace the next person's.
    const { profile } = store.getState();
    await persistence.wipe({ profile: profile && { ...profile, updatedAt: 0 } });
    sync.status.setState(sync.status.getInitialState());
  }

  return {
    api,
    authorised,
    sync,
    displacedBy,

    async signIn(session): Promise<void> {
      if (displacedBy(session)) await removeAccountData();
      await keeper.keep(session);
      const state = store.getState();
      const owner = ownerOf(state);
      // Resuming compares everything afresh, which also mends a server that was restored from a backup.
      store.setState(
        owner?.id === session.user.id
          ? { account: { ...owner, phase: 'active', cursor: 0 }, pending: markEverything(state) }
          : { account: newAccount(session, 'choosing'), pending: {} },
      );
      await persistence.flush();
    },

    merge(choice, pages): void {
      const state = store.getState();
      if (state.account?.phase !== 'choosing') return;
      store.setState(merged(state, state.account, pages, choice, services.now()));
      void persistence.flush();
    },

    async signOut(): Promise<void> {
      const token = await keeper.token();
      await (ownerOf(store.getState()) ? removeAccountData() : keeper.backToGuest());
      await persistence.flush();
      // Offline, the token is gone from the phone all the same, and lapses on the server.
      if (token) api.signOut(token).catch(() => undefined);
    },

    async setResearchConsent(wanted): Promise<void> {
      const { consent } = await authorised((token) => api.setResearchConsent(token, wanted));
      store.setState(({ account }) => ({ account: account && { ...account, researchConsent: consent } }));
    },

    async deleteAccount(): Promise<void> {
      await authorised(api.deleteAccount);
      await keeper.forgetDeletedAccount();
    },
  };
}
