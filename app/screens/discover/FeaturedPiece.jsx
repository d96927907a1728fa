import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions } from "react-native";
import LiveBadge from "../../components/LiveBadge";
import PieceView from "../../components/PieceView";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import WorkMarks from "../../components/WorkMarks";
import { usePieceInputs } from "../../hooks/usePieceInputs";
import { useWorkAccess } from "../../hooks/useWorkAccess";
import { colors, sizes } from "../../theme";
import styles from "./FeaturedPiece.styles";

export default function FeaturedPiece({ artwork, paused, onLayout }) {
  const navigation = useNavigation();
  const inputs = usePieceInputs();
  const { onPhone } = useWorkAccess();
  const wide = useWindowDimensions().width > sizes.column;

  return (
    <Touchable
      onLayout={onLayout}
      onPress={() => navigation.navigate("Artwork", { id: artwork.id })}
      style={styles.feature}
    >
      <PieceView
        artwork={artwork}
        inputs={inputs}
        animated={onPhone(artwork)}
        paused={paused}
        style={[styles.piece, wide && styles.widePiece]}
      />
      <LinearGradient
        colors={["transparent", colors.scrim]}
        locations={[0.5, 1]}
        style={[StyleSheet.absoluteFill, styles.caption]}
      >
        <Text variant="workTitle" numberOfLines={2}>
          {artwork.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {artwork.artistName}
        </Text>
      </LinearGradient>
      <LiveBadge artwork={artwork} inputs={inputs} style={styles.live} />
      <WorkMarks overPicture artwork={artwork} />
    </Touchable>
  );
}
