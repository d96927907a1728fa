import { useCallback, useEffect } from "react";
import { useServices } from "../context/ServicesContext";

/** Counts an overlay as open, and returns a ref that takes the focus when its view mounts. */
export function useOverlayFocus(visible) {
  const { overlays, screen } = useServices();
  useEffect(() => (visible ? overlays.open() : undefined), [overlays, visible]);
  return useCallback(
    (view) => {
      if (view) screen.focus(view);
    },
    [screen],
  );
}
