import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/types';
import { storedSession } from '../account/storedSession';
import { newAccount, NOTHING_SAVED, type Saved, type Store } from '../state';
import { decode, NewerFormatError } from './decode';
import { changedKeys, encodeKey } from './encode';
import { DEVICE_KEY, KEY_PREFIX, PLAN_KEY_PREFIX, REMOVED, SET_ASIDE_PREFIX, type Entry } from './format';

// Long enough for a keystroke to be painted first. Leaving the app writes at once.
const WRITE_DELAY_MS = 100;

interface StorageStatus {
  phase: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  notSaved: boolean;
  /** Why data is missing, until the owner has seen it. */
  loss: 'damaged' | 'accountDeleted' | null;
}

export interface Persistence {
  status: StoreApi<StorageStatus>;
  load(): Promise<void>;
  /** Writes what has changed. A failure shows in `status`, and the next write covers it. */
  flush(): Promise<void>;
  /** Removes all that the app has put on the device, then starts again from `keep`. */
  wipe(keep?: Partial<Saved>): Promise<void>;
}

export function createPersistence(store: Store, { storage, vault, files, newId }: Services): Persistence {
  const status = createStore<StorageStatus>(() => ({ phase: 'loading', notSaved: false, loss: null }));
  let written = NOTHING_SAVED;
  let damaged: Entry[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function inTurn(task: () => Promise<void>): Promise<void> {
    const turn = lastTask.then(task, task);
    lastTask = turn;
    return turn;
  }

  async function read(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(
      (key) => key === DEVICE_KEY || key.startsWith(PLAN_KEY_PREFIX),
    );
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    // A key that is listed but gives no value was not read, and must not be taken for empty.
    if (entries.some(([, value]) => value === null)) throw new Error('A stored value could not be read');
    ({ saved: written, damaged } = decode(entries as Entry[]));
    // Damage must not turn an account's plans into a guest's, for the next person to merge.
    const isOwnerLost = !written.account && damaged.some(([key]) => key === DEVICE_KEY);
    const session = isOwnerLost ? await storedSession(vault) : null;
    store.setState(session ? { ...written, account: newAccount(session, 'expired') } : written);
    status.setState({ phase: 'ready', loss: damaged.length > 0 ? 'damaged' : null });
  }

  async function write(): Promise<void> {
    const state = store.getState();
    const repairs = damaged.length > 0 ? [...damaged.map(([key]) => key), DEVICE_KEY] : [];
    const keys = new Set([...changedKeys(written, state), ...repairs]);
    const entries = [
      ...damaged.map(([key, text]): Entry => [`${SET_ASIDE_PREFIX}${newId()}:${key}`, text]),
      ...Array.from(keys, (key) => encodeKey(key, state)),
    ];
    if (entries.length > 0) await storage.multiSet(entries);
    written = state;
    damaged = [];
    const emptied = entries.filter(([, text]) => text === REMOVED).map(([key]) => key);
    if (emptied.length > 0) await storage.multiRemove(emptied);
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (status.getState().phase !== 'ready') return;
    const notSaved = await inTurn(write).then(
      () => false,
      () => true,
    );
    if (notSaved !== status.getState().notSaved) status.setState({ notSaved });
  }

  async function load(): Promise<void> {
    status.setState({ phase: 'loading' });
    try {
      await read();
    } catch (error) {
      status.setState({ phase: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' });
      return;
    }
    // iOS keeps the token through a reinstall. It is never used without an owner, so a failure here is harmless.
    if (!written.account) await vault.clear().catch(() => undefined);
    await flush();
  }

  function wipe(keep: Partial<Saved> = {}): Promise<void> {
    return inTurn(async () => {
      await files.clearExports();
      await vault.clear();
      const keys = (await storage.getAllKeys()).filter(
        (key) => key.startsWith(KEY_PREFIX) && key !== DEVICE_KEY,
      );
      // The owner goes last, so that a crash halfway cannot leave their plans to a guest.
      await storage.multiRemove([...keys, DEVICE_KEY]);
      written = NOTHING_SAVED;
      damaged = [];
      store.setState(({ wipeCount }) => ({ ...NOTHING_SAVED, ...keep, wipeCount: wipeCount + 1 }));
      status.setState({ notSaved: false, loss: null });
    });
  }

  store.subscribe(() => {
    timer ??= setTimeout(() => void flush(), WRITE_DELAY_MS);
  });

  return { status, load, flush, wipe };
}
