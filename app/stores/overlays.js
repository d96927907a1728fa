import { createStore } from "zustand";

/** Counts open sheets, and remembers the control that opened the first of them. */
export function createOverlays() {
  const store = createStore(() => ({ open: 0 }));
  let opener = null;

  return {
    store,
    opener: () => opener?.current,
    notePressed(controlRef) {
      if (store.getState().open === 0) opener = controlRef;
    },
    open() {
      store.setState(({ open }) => ({ open: open + 1 }));
      return () => store.setState(({ open }) => ({ open: open - 1 }));
    },
  };
}
