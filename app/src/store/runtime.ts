import { blankPlan } from '@bidtayaar/core';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/types';
import { createCloud, type Cloud } from './account/cloud';
import { createEdits, type Edits } from './edits';
import { NOTHING_SAVED, type State, type Store } from './state';
import { createPersistence, type Persistence } from './storage/persistence';

/** The app without its screens. */
export interface Runtime extends Edits {
  services: Services;
  store: Store;
  persistence: Persistence;
  /** Sign-in and sync, made on first use. */
  cloud(): Cloud;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore<State>(() => ({
    ...NOTHING_SAVED,
    draftPlan: blankPlan(services.newId()),
    editCount: 0,
    wipeCount: 0,
  }));
  const persistence = createPersistence(store, services);
  let cloud: Cloud | undefined;
  return {
    ...createEdits(store, services),
    services,
    store,
    persistence,
    cloud: () => (cloud ??= createCloud(store, persistence, services)),
  };
}
