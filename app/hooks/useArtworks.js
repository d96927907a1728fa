import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { artworkQuery, catalogueQuery } from "../api/artworks";
import { useServices } from "../context/ServicesContext";
import { useOnline } from "./useOnline";
import { useStoredWorks } from "./useStoredWorks";

const worksOfPages = ({ pages }) => pages.flatMap(({ items }) => items);

/** The catalogue as one growing list. The last results stay while the next are on their way. */
export function useCatalogue({ type, q } = {}) {
  const online = useOnline();
  return useInfiniteQuery({
    ...catalogueQuery(useServices().api, { type, q: q || undefined }),
    select: worksOfPages,
    placeholderData: online ? keepPreviousData : undefined,
  });
}

function seenInAList(client, id) {
  for (const {
    queryKey,
    state: { data },
  } of client.getQueryCache().getAll()) {
    if (!data || !["artworks", "playlist"].includes(queryKey[1])) continue;
    const works = data.pages ? worksOfPages(data) : data.items.map(({ artwork }) => artwork);
    const seen = works.find((work) => work?.id === id);
    if (seen) return seen;
  }
}

/** One work, shown at once from a list or a download that holds it, and refreshed behind. */
export function useArtwork(id) {
  const client = useQueryClient();
  const storedWork = useStoredWorks(id ? [id] : []);
  return useQuery({
    ...artworkQuery(useServices().api, id),
    enabled: Boolean(id),
    initialData: () => (id ? (seenInAList(client, id) ?? storedWork?.(id)?.artwork) : undefined),
    initialDataUpdatedAt: 0,
  });
}
