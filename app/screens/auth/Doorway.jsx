import { View, useWindowDimensions } from "react-native";
import PieceView from "../../components/PieceView";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import styles from "./Doorway.styles";

const VIEW = { mediaKey: "long-evening" };
const SUNSET = {
  at: Date.UTC(2027, 8, 20, 17, 55),
  place: { lat: 41.2, lon: -8.6, tz: "Europe/Lisbon" },
  weather: null,
};
const ROOMY_HEIGHT = 700;

/** The frame of the screens before sign-in: a window onto the evening, a title, and a form. */
export default function Doorway({ title, message, children }) {
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.welcome}>
          {height >= ROOMY_HEIGHT && (
            <View aria-hidden style={styles.window}>
              <PieceView artwork={VIEW} inputs={SUNSET} style={styles.view} />
              <View style={styles.mullion} />
              <View style={styles.transom} />
            </View>
          )}
          <Text role="heading" aria-level={1} variant="workTitle" centered style={styles.title}>
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" centered>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Screen>
  );
}
