import type { HelpRequest } from '@bidtayaar/core/api';
import { useCallback, useEffect, useState } from 'react';
import { useTask } from '../../components/useTask';
import { useRuntime } from '../../store/hooks';

export interface HelpRequests {
  /** Newest first, or null until the server has answered. */
  requests: HelpRequest[] | null;
  isLoading: boolean;
  error: unknown;
  load(): void;
  /** Shows a request that the server has just made or changed. */
  put(request: HelpRequest): void;
}

/** Requests hold contact details, so they are fetched when shown and never kept on the phone. */
export function useHelpRequests(isSignedIn: boolean): HelpRequests {
  const { cloud } = useRuntime();
  const { busy, error, run } = useTask();
  const [requests, setRequests] = useState<HelpRequest[] | null>(null);

  const load = useCallback(
    () => run(async () => setRequests(await cloud().authorised(cloud().api.listHelp))),
    [cloud, run],
  );
  useEffect(() => {
    if (isSignedIn) load();
    return (): void => setRequests(null);
  }, [isSignedIn, load]);

  function put(request: HelpRequest): void {
    setRequests((known) =>
      [request, ...(known ?? []).filter(({ id }) => id !== request.id)].sort((a, b) =>
        b.createdAt.localeCompare(a.createdAt),
      ),
    );
  }

  return { requests, isLoading: busy, error, load, put };
}
