import { useEffect, useState } from 'react';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/** Both fields are undefined while loading. */
interface AsyncState<Value> {
  readonly value?: Value;
  readonly error?: unknown;
}

/** Runs `loadValue`, which must be memoised, and never returns the result of an earlier loader. */
export function useAsyncValue<Value>(loadValue: Loader<Value>): AsyncState<Value> {
  const [state, setState] = useState<AsyncState<Value> & { loader?: Loader<Value> }>({});
  useEffect(() => {
    const controller = new AbortController();
    const saveResult = (result: AsyncState<Value>): void => {
      if (!controller.signal.aborted) setState({ ...result, loader: loadValue });
    };
    loadValue(controller.signal).then(
      (value) => saveResult({ value }),
      (error: unknown) => saveResult({ error }),
    );
    return () => controller.abort();
  }, [loadValue]);
  return state.loader === loadValue ? state : {};
}
