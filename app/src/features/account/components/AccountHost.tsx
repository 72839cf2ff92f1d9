import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRuntime, useSaved } from '../../../store/hooks';
import type { Runtime } from '../../../store/runtime';
import { MergeDialog } from './MergeDialog';

const PAUSE_AFTER_EDIT_MS = 2000;

/** Syncs now, soon after an edit, on reconnecting and on returning to the app. Returns the way to stop. */
function keepSynced({ store, services, cloud }: Runtime): () => void {
  const sync = (): void => void cloud().sync.run();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const stopEdits = store.subscribe((state, previous) => {
    if (state.editCount === previous.editCount) return;
    clearTimeout(timer);
    timer = setTimeout(sync, PAUSE_AFTER_EDIT_MS);
  });
  const stopNetwork = services.network.onConnect(sync);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && sync());
  sync();

  return () => {
    clearTimeout(timer);
    stopEdits();
    stopNetwork();
    appState.remove();
  };
}

/** Present under every screen while someone is signed in. */
export function AccountHost(): ReactNode {
  const runtime = useRuntime();
  const phase = useSaved((state) => state.account?.phase);
  useEffect(() => (phase === 'active' ? keepSynced(runtime) : undefined), [phase, runtime]);
  return phase === 'choosing' && <MergeDialog />;
}
