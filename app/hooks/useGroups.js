import { useQuery } from "@tanstack/react-query";
import { groupQuery, groupsQuery } from "../api/groups";
import { useServices } from "../context/ServicesContext";
import { useInSight } from "./useInSight";

export function useGroups() {
  return useQuery({ ...groupsQuery(useServices().api), subscribed: useInSight() });
}

export function useGroup(id) {
  return useQuery({
    ...groupQuery(useServices().api, id),
    enabled: Boolean(id),
    subscribed: useInSight(),
  });
}
