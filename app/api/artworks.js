import { KEPT } from "../services/serverData";

export const catalogueQuery = (api, { type, q }) => ({
  queryKey: [q ? "search" : KEPT, "artworks", { type, q }],
  queryFn: ({ pageParam, signal }) =>
    api.get("/artworks", { params: { type, q, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const artworkQuery = (api, id) => ({
  queryKey: ["artwork", id],
  queryFn: () => api.get(`/artworks/${encodeURIComponent(id)}`),
});

// A new link restarts the video, so one is fetched again only when it fails or access changes.
export const mediaLinkQuery = (api, id, viewing = "stream") => ({
  queryKey: ["mediaLink", id, viewing],
  queryFn: () => api.get(`/artworks/${id}/media`, { params: { rendition: "phone" } }),
  staleTime: Infinity,
  refetchOnReconnect: ({ state }) => state.status === "error",
});
