import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { loadIcons } from './components/Icon';
import { phoneLanguage } from './i18n/phoneLanguage';
import { TextsProvider } from './i18n/TextsProvider';
import type { Services } from './services/types';
import { Shell } from './shell/Shell';
import { RuntimeContext } from './store/hooks';
import { createRuntime } from './store/runtime';
import { languageOf } from './store/state';

/** The whole app, on whichever device `services` stand for. */
export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const { store, persistence } = runtime;
  const isLoading = useStore(persistence.status, (status) => status.phase === 'loading');
  const language = useStore(store, languageOf);

  useEffect(() => {
    loadIcons();
    void persistence.load();
    // The phone may end the app at any time once it is out of sight.
    const watch = AppState.addEventListener('change', () => void persistence.flush());
    return (): void => {
      watch.remove();
      void persistence.flush();
    };
  }, [persistence]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <RuntimeContext value={runtime}>
        {!isLoading && (
          <TextsProvider language={language ?? phoneLanguage()}>
            <Shell />
          </TextsProvider>
        )}
      </RuntimeContext>
    </SafeAreaProvider>
  );
}
