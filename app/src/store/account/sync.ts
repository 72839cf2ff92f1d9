import { SYNC_LIMITS, type PullReply, type PushReply } from '@bidtayaar/core/api';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../../api/types';
import { isSignedIn, type Account, type Store } from '../state';
import { planToShow } from './merge';
import { adopt, applyPull, outgoing, type Replica } from './replica';
import type { Authorised } from './session';

interface SyncStatus {
  /** Why the last sync failed, or null. */
  error: unknown;
  refused: PushReply['refused'];
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Pushes, then pulls. Runs go one at a time, and a failure shows in `status` instead of rejecting. */
  run(): Promise<void>;
  pullFrom(cursor: number): Promise<PullReply[]>;
}

export function createSync(store: Store, api: Api, authorised: Authorised, now: () => number): Sync {
  const status = createStore<SyncStatus>(() => ({ error: null, refused: [] }));
  let latest = Promise.resolve();
  let isWaiting = false;
  let needsAnotherRound = false;

  /** One change to the store, so that records, marks and cursor are saved together. */
  function update(change: (replica: Replica) => Replica, details: Partial<Account> = {}): void {
    const state = store.getState();
    const { profile, plans, pending, account } = state;
    if (!account) return;
    const {
      cursor,
      isUnsettled = false,
      ...records
    } = change({ profile, plans, pending, cursor: account.cursor });
    needsAnotherRound ||= isUnsettled;
    store.setState({
      ...records,
      activePlanId: planToShow(state, records.plans),
      account: { ...account, ...details, cursor },
    });
  }

  async function push(): Promise<void> {
    const records = outgoing(store.getState());
    const refused: SyncStatus['refused'] = [];
    for (let start = 0; start < records.length; start += SYNC_LIMITS.batch) {
      const reply = await authorised((token) =>
        api.push(token, records.slice(start, start + SYNC_LIMITS.batch)),
      );
      update((replica) => adopt(replica, reply.records));
      refused.push(...reply.refused);
    }
    status.setState({ refused });
  }

  async function pullFrom(cursor: number): Promise<PullReply[]> {
    const page = await authorised((token) => api.pull(token, cursor));
    return page.hasMore ? [page, ...(await pullFrom(page.cursor))] : [page];
  }

  async function pull(): Promise<void> {
    const before = store.getState().account;
    const pages = await pullFrom(before?.cursor ?? 0);
    const { researchConsent } = pages.reduce((_, last) => last);
    // If the owner changed their consent during the pull, what the pull says of it is stale.
    const isConsentCurrent = before?.researchConsent === store.getState().account?.researchConsent;
    update((replica) => applyPull(replica, pages), {
      lastSyncAt: now(),
      ...(isConsentCurrent && { researchConsent }),
    });
  }

  async function pushAndPull(): Promise<void> {
    isWaiting = false;
    try {
      needsAnotherRound = true;
      while (needsAnotherRound && isSignedIn(store.getState())) {
        needsAnotherRound = false;
        await push();
        await pull();
      }
      status.setState({ error: null });
    } catch (error) {
      status.setState({ error });
    }
  }

  function run(): Promise<void> {
    if (!isWaiting) latest = latest.then(pushAndPull);
    isWaiting = true;
    return latest;
  }

  return { status, run, pullFrom };
}
