import { useOpenedWork, useShelf } from "./useDownloads";

/** The address of a downloaded work's picture on this phone, or null. */
export function useStoredPicture(artworkId) {
  const stored = useShelf(({ index }) => artworkId in index);
  return useOpenedWork(stored ? artworkId : null)?.pictureUri ?? null;
}
