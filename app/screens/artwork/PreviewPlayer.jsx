import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";
import Badge from "../../components/Badge";
import IconButton from "../../components/IconButton";
import { useServices } from "../../context/ServicesContext";
import { useViewings } from "../../hooks/useViewings";
import WorkPlayback from "../player/WorkPlayback";
import styles from "./PreviewPlayer.styles";

const PIECE_SHAPE = 1.55;
const [TALLEST, WIDEST] = [1, 16 / 9];

const shapeOf = ({ type, width, height }) =>
  type === "video" ? Math.min(WIDEST, Math.max(TALLEST, width / height)) : PIECE_SHAPE;

export default function PreviewPlayer({ artwork, inputs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reducedMotion = useReducedMotion();
  const wifi = useStore(useServices().connection.store, (connection) => connection.wifi);
  const streams = useViewings([artwork])?.[0].viewing === "stream" && artwork.type === "video";
  const [pausedByHand, setPausedByHand] = useState(null);
  // A whole film never starts by itself on mobile data.
  const paused = pausedByHand ?? (reducedMotion || (streams && !wifi));

  return (
    <View style={[styles.frame, { aspectRatio: shapeOf(artwork) }]}>
      <WorkPlayback loop muted artwork={artwork} inputs={inputs} fit="cover" paused={paused}>
        {({ stopped, preview }) =>
          !stopped && (
            <>
              {preview && (
                <Badge
                  overPicture
                  icon="lock-closed-outline"
                  iconTone="accent"
                  label={t("artwork.preview")}
                  style={styles.badge}
                />
              )}
              <View style={styles.buttons}>
                <IconButton
                  overPicture
                  size={20}
                  icon={paused ? "play" : "pause"}
                  label={paused ? t("common.play") : t("common.pause")}
                  onPress={() => setPausedByHand(!paused)}
                />
                <IconButton
                  overPicture
                  size={20}
                  icon="expand-outline"
                  label={t("artwork.enlarge")}
                  onPress={() => navigation.navigate("Player", { artworkId: artwork.id })}
                />
              </View>
            </>
          )
        }
      </WorkPlayback>
    </View>
  );
}
