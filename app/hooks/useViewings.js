import { viewingOf } from "../utils/viewingOf";
import { useOnline } from "./useOnline";
import { useStoredWorks } from "./useStoredWorks";
import { useWorkAccess } from "./useWorkAccess";

/** `{ artwork, viewing, stored }` for each work, or null while their downloads are being read. */
export function useViewings(artworks) {
  const online = useOnline();
  const { onPhone } = useWorkAccess();
  const storedWork = useStoredWorks(artworks.map(({ id }) => id));
  if (!storedWork) return null;

  return artworks.map((artwork) => {
    const stored = storedWork(artwork.id);
    return { artwork, stored, viewing: viewingOf({ allowed: onPhone(artwork), stored, online }) };
  });
}
