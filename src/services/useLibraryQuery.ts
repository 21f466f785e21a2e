import { useEffect, useState } from 'react';
import type { Storage } from '../storage/api/Storage';
import { describeError } from '../ui';
import { useServices } from './AppServices';

interface QueryState<Result> {
  /** The latest result. It is retained while a newer query runs. */
  readonly result: Result | null;
  readonly errorMessage: string | null;
}

/** Runs `runQuery`, which must be memoised, now and after each change of the library. */
export function useLibraryQuery<Result>(
  runQuery: (storage: Storage) => Promise<Result>,
  isEnabled = true,
): QueryState<Result> {
  const { storage } = useServices();
  const [state, setState] = useState<QueryState<Result>>({ result: null, errorMessage: null });
  useEffect(() => {
    if (!isEnabled) return undefined;
    let latestRequestId = 0;
    const refreshResult = async (): Promise<void> => {
      const requestId = ++latestRequestId;
      const nextState = await runQuery(storage).then(
        (result) => ({ result, errorMessage: null }),
        (error: unknown) => ({ result: null, errorMessage: describeError(error) }),
      );
      if (requestId === latestRequestId) setState(nextState);
    };
    void refreshResult();
    const unsubscribe = storage.library.subscribe(() => void refreshResult());
    return () => {
      latestRequestId += 1;
      unsubscribe();
    };
  }, [storage, runQuery, isEnabled]);
  return state;
}
