import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * A zustand store kept in AsyncStorage. Await `store.persist.rehydrate()` before reading it.
 * A change to its shape needs a higher `version` and a `migrate(state, fromVersion)`.
 */
export function createStoredState({ name, version, initial, ...options }) {
  return createStore(
    persist(() => initial, {
      name: `oriel.${name}`,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
}
