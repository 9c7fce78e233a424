import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Services } from '../services/createServices';
import type { Page } from '../types/page';
import { useServices } from './useServices';

/** Queries with this key prefix reload after each commit, each minute and on foreground. */
export const STORED_DATA_KEY = 'storedData';

/** Reads through a service. A covered screen defers reloading until it has focus again. */
export function useStoredData<Data>(
  key: QueryKey,
  loadData: (services: Services) => Promise<Data>,
  { keepsPreviousData = false } = {},
) {
  const services = useServices();
  return useQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: () => loadData(services),
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Row>({ pages }: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap((page) => page.rows);
}

/** The paged form of `useStoredData`. Pass `loadMore` as a list's `onEndReached`. */
export function useStoredPages<Row>(
  key: QueryKey,
  loadPage: (services: Services, offset: number) => Promise<Page<Row>>,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = [STORED_DATA_KEY, ...key];
  const { data, status, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(services, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: flattenPages<Row>,
    enabled: useIsFocused(),
  });

  async function loadMore() {
    if (!hasNextPage) return;
    const result = await fetchNextPage({ cancelRefetch: false });
    // A call made during a reload only waits for that reload, and adds no page.
    if (result.isSuccess && result.data.length === data?.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  /** Every reload reads each loaded page, so a list that returns to its top releases the rest. */
  function dropLaterPages() {
    queryClient.setQueryData<InfiniteData<Page<Row>>>(
      queryKey,
      (loaded) =>
        loaded && { pages: loaded.pages.slice(0, 1), pageParams: loaded.pageParams.slice(0, 1) },
    );
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  return { rows: data, status, error, refetch, loadMore, dropLaterPages };
}
