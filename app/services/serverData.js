import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, focusManager } from "@tanstack/react-query";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";
import { SECOND } from "../../core/clock.js";

const PREFIX = "oriel.kept";
const FORMAT_VERSION = 1;
const KEPT_PAGES = 3;

/** Queries whose key starts with this are stored, and are there when the app opens offline. */
export const KEPT = "kept";

const keptKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

function withFirstPages({ state, ...query }) {
  const { pages, pageParams } = state.data;
  const data = pages
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : state.data;
  return { ...query, state: { ...state, data } };
}

function persisterFor(user) {
  return createQueryPersister({
    prefix: PREFIX,
    buster: `${FORMAT_VERSION}:${user.id}`,
    maxAge: Infinity,
    serialize: (query) => JSON.stringify(withFirstPages(query)),
    storage: { ...AsyncStorage, entries: async () => AsyncStorage.multiGet(await keptKeys()) },
  });
}

/** The react-query cache. It belongs to one account, and empties when that changes. */
export function createServerData({ session, crashes }) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 20 * SECOND, retry: false, refetchOnReconnect: "always" },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  client.setQueryDefaults([KEPT], { gcTime: Infinity });

  function keep({ type, action, query }) {
    const { user } = session.store.getState();
    if (!user || query.queryKey[0] !== KEPT) return;
    if (type === "removed") AsyncStorage.removeItem(`${PREFIX}-${query.queryHash}`);
    if (action?.type === "success") persisterFor(user).persistQuery(query).catch(crashes.report);
  }

  const rights = (user) => JSON.stringify([user?.access, user?.tiers, user?.viewingAccessUntil]);
  function followAccount({ user }, { user: before }) {
    if (user?.id !== before?.id) client.clear();
    else if (rights(user) !== rights(before)) client.invalidateQueries();
  }

  return {
    client,
    async restore() {
      const { user } = session.store.getState();
      if (!user) return AsyncStorage.multiRemove([PREFIX, ...(await keptKeys())]);
      await persisterFor(user).restoreQueries(client);
      await client.invalidateQueries();
    },
    start() {
      const stopKeeping = client.getQueryCache().subscribe(keep);
      const stopFollowing = session.store.subscribe(followAccount);
      const appState = AppState.addEventListener("change", (state) =>
        focusManager.setFocused(state === "active"),
      );
      return () => {
        stopKeeping();
        stopFollowing();
        appState.remove();
      };
    },
  };
}
