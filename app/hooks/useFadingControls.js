import { useEffect, useState } from "react";
import { SECOND } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";

const LINGER_MS = 5 * SECOND;

/** Controls that get out of the picture's way, unless `pinned` or a screen reader is in use. */
export function useFadingControls({ pinned }) {
  const { clock, screen } = useServices();
  // A new object each time, so that every touch starts the wait again.
  const [state, setState] = useState({ visible: true });
  const [readAloud, setReadAloud] = useState(false);

  useEffect(() => {
    screen.isReadAloud().then(setReadAloud);
  }, [screen]);
  useEffect(() => {
    if (state.visible && !pinned && !readAloud)
      return clock.after(LINGER_MS, () => setState({ visible: false }));
  }, [clock, state, pinned, readAloud]);

  return {
    visible: state.visible,
    show: () => setState({ visible: true }),
    toggle: () => setState({ visible: !state.visible }),
  };
}
