import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Case, CaseDetail, ResponseBody } from '../../types/api';
import { queryKeys } from './queryKeys';

type CaseListData = InfiniteData<ResponseBody<'listCases'>>;

function convertToRow({
  timeline: _timeline,
  documents: _documents,
  ...row
}: CaseDetail): Case {
  return row;
}

/** Puts an acknowledged case into the cached lists that show it; null removes it. */
export async function replaceListRows(
  queryClient: QueryClient,
  caseId: string,
  caseDetail: CaseDetail | null,
): Promise<void> {
  const filters = {
    queryKey: queryKeys.caseLists,
    predicate: ({ state }: { state: { data: unknown } }) =>
      (state.data as CaseListData | undefined)?.pages.some(page =>
        page.items.some(row => row.id === caseId),
      ) ?? false,
  };
  const newRows = caseDetail ? [convertToRow(caseDetail)] : [];

  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData<CaseListData>(
    filters,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.flatMap(row =>
            row.id === caseId ? newRows : [row],
          ),
        })),
      },
  );
}
