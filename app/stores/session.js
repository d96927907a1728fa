import { onForeground } from "../utils/onForeground";
import { createStoredState } from "./storedState";

/** Who is signed in. Only the API's 401 or signing out ends a session. */
export function createSession(services) {
  const { tokens, crashes, connection } = services;
  const store = createStoredState({
    name: "session",
    version: 1,
    initial: { user: null, token: null },
    partialize: ({ user }) => ({ user }),
  });

  async function end() {
    store.setState({ user: null, token: null });
    crashes.identify(null);
    await tokens.clear();
  }

  async function refresh() {
    const { token } = store.getState();
    if (!token) return;
    const user = await services.api.get("/me").catch(() => null);
    if (user && store.getState().token === token) store.setState({ user });
  }

  // Not awaited, so that it works offline. A token that is not revoked expires on the server.
  function revokeCurrentToken() {
    if (store.getState().token) services.api.post("/auth/logout").catch(() => {});
  }

  async function readToken() {
    try {
      return await tokens.read();
    } catch (error) {
      crashes.report(error);
      return null;
    }
  }

  return {
    store,
    end,
    refresh,
    /** Calls `listener` when the current account signs out or is replaced. Returns unsubscribe. */
    onAccountExit: (listener) =>
      store.subscribe((state, previous) => {
        if (previous.user && previous.user.id !== state.user?.id) listener();
      }),
    async begin({ token, user }) {
      if (user.id !== store.getState().user?.id) revokeCurrentToken();
      await tokens.write(token);
      store.setState({ token, user });
      crashes.identify(user.id);
    },
    signOut() {
      revokeCurrentToken();
      return end();
    },
    async restore() {
      const [token] = await Promise.all([readToken(), store.persist.rehydrate()]);
      const { user } = store.getState();
      // The keychain outlives a reinstall, and the stored account does not.
      if (!token || !user) return end();
      store.setState({ token });
      crashes.identify(user.id);
    },
    start() {
      refresh();
      const stopForeground = onForeground(refresh);
      const stopReconnect = connection.store.subscribe(
        (now, before) => now.online && !before.online && refresh(),
      );
      return () => {
        stopForeground();
        stopReconnect();
      };
    },
  };
}
