import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useServices } from '../hooks/useServices';
import { STORED_DATA_KEY } from '../hooks/useStoredData';
import { subscribeToTimeChanges } from '../services/timeChanges';
import { coalesceCalls } from '../utils/async';
import { combineSubscriptions } from '../utils/emitter';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local: they need no network, and only an invalidation makes them stale.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const reloadStoredData = coalesceCalls(async () => {
      const filter = { queryKey: [STORED_DATA_KEY] };
      // Invalidation alone keeps the result of a first load that began before the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    });
    return combineSubscriptions([
      services.database.subscribeToCommits(reloadStoredData),
      subscribeToTimeChanges(services, reloadStoredData),
    ]);
  }, [queryClient, services]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
