import { useEffect, useState } from 'react';

const LOCK_NAME = 'homewren-database';

/** A browser gives the SQLite file to one tab. A waiting tab acquires it when that one closes. */
export function useDatabaseLock() {
  const [status, setStatus] = useState<'requesting' | 'waiting' | 'acquired'>('requesting');

  useEffect(() => {
    const release = Promise.withResolvers<void>();

    function holdLock() {
      setStatus('acquired');
      return release.promise;
    }

    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
      if (lock) return holdLock();
      setStatus('waiting');
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
    return () => release.resolve();
  }, []);

  return status;
}
