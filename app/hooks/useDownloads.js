import { useEffect } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { waitingFor } from "../downloads/queue";

/** The signed-in account's downloads: `add`, `pause`, `resume`, `remove`. */
export function useDownloads() {
  return useServices().downloads.of(useAccount()?.id);
}

/** Selects from the account's `{ index, queue }`. */
export function useShelf(select = (shelf) => shelf) {
  const downloads = useDownloads();
  return useStore(useServices().downloads.store, (state) => select(downloads.select(state)));
}

/** Selects from `{ activeId, received, opened }`. */
export function useDownloadActivity(select) {
  return useStore(useDownloads().activity, select);
}

/** `{ artwork, uri, pictureUri }` of a stored or queued work, once it has been read from disk. */
export function useOpenedWork(artworkId) {
  const downloads = useDownloads();
  useEffect(() => {
    if (artworkId) downloads.open([artworkId]);
  }, [downloads, artworkId]);
  return useDownloadActivity(({ opened }) => opened[artworkId]);
}

export function useWifiOnly() {
  return useStore(useServices().downloads.store, ({ wifiOnly }) => wifiOnly);
}

/** What the queue is waiting for: "internet", "wifi" or null. */
export function useWaitingFor() {
  const wifiOnly = useWifiOnly();
  return useStore(useServices().connection.store, (network) => waitingFor(network, wifiOnly));
}
