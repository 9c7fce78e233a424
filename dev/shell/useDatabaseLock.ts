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
      // This tab read the device's state at load, so it restarts if the other tab changed it.
      let isStateStale = false;
      window.addEventListener('storage', () => (isStateStale = true), { once: true });
      return navigator.locks.request(LOCK_NAME, () =>
        isStateStale ? location.reload() : holdLock(),
      );
    });
    return () => release.resolve();
  }, []);

  return status;
}
