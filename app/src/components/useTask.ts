import { useCallback, useRef, useState } from 'react';

export interface Task {
  busy: boolean;
  /** Why the last run failed, or null. */
  error: unknown;
  /** Ignored while an earlier run is under way, so that a double tap acts once. */
  run(work: () => Promise<unknown>): void;
}

export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false, error: null });
  const isRunning = useRef(false);

  const run = useCallback((work: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    const finish = (error: unknown): void => {
      isRunning.current = false;
      setState({ busy: false, error });
    };
    work().then(() => finish(null), finish);
  }, []);

  return { ...state, run };
}
