import { useQueryClient } from "@tanstack/react-query";
import { adminQuery } from "../../api/deviceAdmin";
import { useServices } from "../../context/ServicesContext";

/** Brings the cached admin record up to date: `amend` with what an answer said, or `refresh`. */
export function useAdminRecord(playerId) {
  const client = useQueryClient();
  const { queryKey } = adminQuery(useServices().api, playerId);
  return {
    amend: (change) => client.setQueryData(queryKey, (admin) => admin && { ...admin, ...change }),
    refresh: () => client.refetchQueries({ queryKey, exact: true }, { throwOnError: true }),
  };
}
