import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useFadingControls } from "../../hooks/useFadingControls";
import styles from "./Showing.styles";
import Turn from "./Turn";

// A film is framed by its artist; a piece composes itself for the view.
const NATURAL_FIT = { video: "contain", realtime: "cover" };

/** Plays `works[index]` full screen, and calls `onSelect(id)` to move to another work. */
export default function Showing({ works, index, onSelect, playlist, skipped, view, onViewChange }) {
  const { screen } = useServices();
  const controls = useFadingControls({ pinned: view.paused });
  useEffect(() => screen.watch(), [screen]);

  const step = (by) => onSelect(works[(index + by + works.length) % works.length].id);

  return (
    <View style={styles.room}>
      <StatusBar hidden />
      <Turn
        key={works[index].id}
        artwork={works[index]}
        place={playlist && { playlist, skipped, position: index + 1, total: works.length }}
        view={{ fit: NATURAL_FIT[works[index].type], ...view }}
        controls={controls}
        onView={onViewChange}
        onStep={works.length > 1 ? step : undefined}
      />
    </View>
  );
}
