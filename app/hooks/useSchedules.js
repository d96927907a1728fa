import { useQuery } from "@tanstack/react-query";
import { schedulesQuery } from "../api/schedules";
import { useServices } from "../context/ServicesContext";
import { useInSight } from "./useInSight";

/** The entries that match `filter`: a target, a type of target or a playlist. */
export function useSchedules(filter, options) {
  return useQuery({
    ...schedulesQuery(useServices().api, filter),
    subscribed: useInSight(),
    ...options,
  });
}
