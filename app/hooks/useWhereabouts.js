import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { placeOf } from "../stores/whereabouts";

/** The choice of place for real-time works, with its `name` and the ways to change it. */
export function useWhereabouts() {
  const { t } = useTranslation();
  const { store, followDevice, followCity } = useServices().weather.whereabouts;
  const state = useStore(store);
  const place = placeOf(state);
  return {
    ...state,
    place,
    name: place ? (place.name ?? t("weather.location.device")) : t("weather.location.none"),
    refused: ["denied", "blocked"].includes(state.permission),
    followDevice,
    followCity,
  };
}
