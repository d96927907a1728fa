import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

export function useOnline() {
  return useStore(useServices().connection.store, (state) => state.online);
}
