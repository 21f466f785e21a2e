import { reaction } from 'mobx';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Storage } from '../../storage/api/Storage';
import { useServices } from '../../services/AppServices';
import { useLibraryQuery } from '../../services/useLibraryQuery';

/** Like `useLibraryQuery`, but also runs `runQuery` again as the text of PDFs and handwriting are indexed. */
export function useIndexQuery<Result>(
  runQuery: (storage: Storage) => Promise<Result>,
  isEnabled = true,
): ReturnType<typeof useLibraryQuery<Result>> {
  const { libraryIndexer, handwritingIndexer } = useServices();
  const getRevision = useCallback(
    () => libraryIndexer.revision + handwritingIndexer.revision,
    [libraryIndexer, handwritingIndexer],
  );
  const revision = useSyncExternalStore(
    useCallback((onChange) => reaction(getRevision, onChange), [getRevision]),
    getRevision,
  );
  const request = useMemo(() => ({ runQuery, revision }), [runQuery, revision]);
  return useLibraryQuery(
    useCallback((storage) => request.runQuery(storage), [request]),
    isEnabled,
  );
}
