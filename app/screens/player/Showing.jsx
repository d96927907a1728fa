import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useFadingControls } from "../../hooks/useFadingControls";
import styles from "./Showing.styles";
import Turn from "./Turn";

// A film is framed by its artist; a piece composes itself for the view.
const NATURAL_FIT = { video: "contain", realtime: "cover" };

/** Works shown full screen one after another, keeping the viewer's settings between them. */
export default function Showing({ works, playlist, skipped }) {
  const { screen } = useServices();
  const [chosenId, setChosenId] = useState(works[0].id);
  const [view, setView] = useState({ paused: false, muted: false, rotation: 0 });
  const controls = useFadingControls({ pinned: view.paused });
  useEffect(() => screen.watch(), [screen]);

  const index = Math.max(
    0,
    works.findIndex(({ id }) => id === chosenId),
  );
  const step = (by) => setChosenId(works[(index + by + works.length) % works.length].id);

  return (
    <View style={styles.room}>
      <StatusBar hidden />
      <Turn
        key={works[index].id}
        artwork={works[index]}
        place={playlist && { playlist, skipped, position: index + 1, total: works.length }}
        view={{ fit: NATURAL_FIT[works[index].type], ...view }}
        controls={controls}
        onView={(changes) => setView({ ...view, ...changes })}
        onStep={works.length > 1 ? step : undefined}
      />
    </View>
  );
}
