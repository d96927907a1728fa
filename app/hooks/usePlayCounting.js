import { useEffect, useRef } from "react";
import { useServices } from "../context/ServicesContext";

/**
 * Returns the function to call with each stretch of real, advancing playback, in milliseconds.
 * Pass null for what must not count, such as a preview.
 */
export function usePlayCounting(artwork) {
  const { plays } = useServices();
  const { id, type, durationMs } = artwork ?? {};
  const showing = useRef(null);

  useEffect(() => {
    if (!id) return undefined;
    showing.current = plays.watch({ id, type, durationMs });
    return () => {
      showing.current = null;
      plays.report();
    };
  }, [plays, id, type, durationMs]);

  return (ms) => showing.current?.(ms);
}
