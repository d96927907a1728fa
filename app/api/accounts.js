export const signIn = (api, credentials) => api.post("/auth/login", credentials);
export const askForResetLink = (api, email) => api.post("/auth/forgot", { email });
export const acceptInvite = (api, token, password) =>
  api.post("/auth/invite/accept", { token, password });
export const renameAccount = (api, displayName) => api.patch("/me", { displayName });
export const changePassword = (api, passwords) => api.post("/me/password", passwords);
export const deleteAccount = (api, password) => api.delete("/me", { data: { password } });

export const inviteQuery = (api, token) => ({
  queryKey: ["invite", token],
  queryFn: () => api.post("/auth/invite/check", { token }),
  staleTime: Infinity,
});
