import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import styles from "./BehindSheets.styles";

/** Puts the screens out of reach while a sheet is open, and hands the focus back afterwards. */
export default function BehindSheets({ children }) {
  const { overlays, screen } = useServices();
  const covered = useStore(overlays.store, ({ open }) => open > 0);

  useEffect(() => {
    if (!covered && overlays.opener()) screen.focus(overlays.opener());
  }, [covered, overlays, screen]);

  // Without collapsable={false}, each aria-hidden change would re-parent the native navigator.
  return (
    <View collapsable={false} aria-hidden={covered} inert={covered} style={styles.fill}>
      {children}
    </View>
  );
}
