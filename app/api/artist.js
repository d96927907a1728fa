const FIRST_PAGE = 6;
const LATER_PAGE = 30;

const recordQuery = (api, path) => ({
  queryKey: [path],
  queryFn: () => api.get(path),
  staleTime: 0,
});

const listQuery = (api, path, params) => ({
  queryKey: [path],
  queryFn: ({ pageParam: cursor }) =>
    api.get(path, { params: { ...params, cursor, limit: cursor ? LATER_PAGE : FIRST_PAGE } }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  select: ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) }),
  staleTime: 0,
});

export const resultsQuery = (api) => recordQuery(api, "/artist/results");
export const worksQuery = (api) => listQuery(api, "/artist/works", { month: "current" });
export const workQuery = (api, id) => recordQuery(api, `/artist/works/${encodeURIComponent(id)}`);
export const settlementsQuery = (api) => listQuery(api, "/artist/settlements");
export const statementQuery = (api, id) =>
  recordQuery(api, `/artist/settlements/${encodeURIComponent(id)}`);
