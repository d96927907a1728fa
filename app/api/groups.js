import { allPages } from "./allPages";

const pathOf = (id) => `/groups/${encodeURIComponent(id)}`;

export const groupsKey = ["groups"];

export const groupsQuery = (api) => ({
  queryKey: [...groupsKey, "list"],
  queryFn: () => allPages(api, "/groups"),
});

export const groupQuery = (api, id) => ({
  queryKey: [...groupsKey, "one", id],
  queryFn: () => api.get(pathOf(id)),
});

export const saveGroup = (api, { id, ...group }) =>
  id ? api.patch(pathOf(id), group) : api.post("/groups", group);

export const deleteGroup = (api, id) => api.delete(pathOf(id));
