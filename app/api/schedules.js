import { allPages } from "./allPages";

export const schedulesKey = ["schedules"];

export const schedulesQuery = (api, filter) => ({
  queryKey: [...schedulesKey, filter],
  queryFn: () => allPages(api, "/schedules", filter),
});

export const saveSchedule = (api, { id, ...entry }) =>
  id ? api.patch(`/schedules/${id}`, entry) : api.post("/schedules", entry);

export const deleteSchedule = (api, id) => api.delete(`/schedules/${id}`);
