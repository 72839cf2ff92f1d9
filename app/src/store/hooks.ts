import { answersOf, type Answers, type Section } from '@bidtayaar/core';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Runtime } from './runtime';
import { activePlan, type State } from './state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext');
  return runtime;
}

/** Reads the store. A covered screen catches up when it is shown again, so a keystroke redraws one screen. */
export function useSaved<Value>(select: (state: State) => Value): Value {
  const { store } = useRuntime();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) notify();
      });
      const stopFocus = navigation?.addListener('focus', notify);
      return (): void => {
        stopStore();
        stopFocus?.();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** One section of the plan that is showing. */
export function useAnswers<Kind extends Section>(section: Kind): Answers[Kind] {
  return useSaved((state) => answersOf(activePlan(state))[section]);
}
