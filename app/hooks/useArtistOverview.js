import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { resultsQuery, settlementsQuery, worksQuery } from "../api/artist";
import { useServices } from "../context/ServicesContext";

/** The Artist tab's three queries as one, fetched again each time the tab comes into view. */
export function useArtistOverview() {
  const { api } = useServices();
  const subscribed = useIsFocused();
  const results = useQuery({ ...resultsQuery(api), subscribed });
  const works = useInfiniteQuery({ ...worksQuery(api), subscribed });
  const settlements = useInfiniteQuery({ ...settlementsQuery(api), subscribed });
  const parts = [results, works, settlements];

  return {
    data: parts.every((part) => part.data)
      ? { months: results.data.months, works, settlements }
      : undefined,
    error: parts.find((part) => part.error)?.error,
    isFetching: parts.some((part) => part.isFetching),
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}
