import { useEffect, useState } from 'react';
import { ignoreRejection } from '../utils/async';
import { useServices } from './useServices';

/**
 * Becomes true when the search index is complete. Use it in the key of a query over the partial
 * index. A stored-data query must not wait for the build, because that delays every other reload.
 */
export function useIsIndexReady(): boolean {
  const { search } = useServices();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => ignoreRejection(search.waitForIndex().then(() => setIsReady(true))), [search]);
  return isReady;
}
