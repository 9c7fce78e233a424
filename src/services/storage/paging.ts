import { PAGE_SIZE } from '../../constants/limits';
import type { Page } from '../../types/page';

interface PageableQuery<Row> {
  limit: (rowCount: number) => { offset: (rowCount: number) => PromiseLike<Row[]> };
}

export async function selectPage<Row>(
  query: PageableQuery<Row>,
  offset: number,
): Promise<Page<Row>> {
  // One extra row reveals whether another page exists.
  const rows = await query.limit(PAGE_SIZE + 1).offset(offset);
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
