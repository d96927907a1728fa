import { decode } from "blurhash";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Icon from "../../components/Icon";
import PieceView from "../../components/PieceView";
import RotatedFrame from "../../components/RotatedFrame";
import { useAccount } from "../../context/AccountContext";
import { useInSight } from "../../hooks/useInSight";
import { usePieceInputs } from "../../hooks/usePieceInputs";
import { motion } from "../../theme";
import MirrorVideo from "./MirrorVideo";
import styles from "./WallMirror.styles";

/** The light that a picture throws on the wall below it. */
function lightOf(blurhash) {
  const [red, green, blue] = decode(blurhash, 2, 2).slice(-4);
  return { boxShadow: `0 26px 48px -14px rgba(${red}, ${green}, ${blue}, 0.3)` };
}

function MirroredPiece({ programme, state, moving }) {
  const inputs = usePieceInputs({ place: state.place });
  return (
    <PieceView
      artwork={programme.artwork}
      inputs={inputs}
      fit={state.fit}
      animated={moving}
      paused={programme.paused}
      style={styles.picture}
    />
  );
}

function MirroredVideo({ programme, state, moving }) {
  const { artwork } = programme;
  return (
    <>
      <Image
        accessibilityLabel=""
        source={artwork.posterUrl ?? artwork.thumbUrl}
        contentFit={state.fit}
        transition={motion.gentle}
        style={styles.picture}
      />
      {moving && <MirrorVideo key={artwork.id} programme={programme} fit={state.fit} />}
    </>
  );
}

/** The wall in small, with its fit and rotation. An account that may not view gets a still. */
export default function WallMirror({ state, programme, live }) {
  const { t } = useTranslation();
  const { access } = useAccount();
  const inSight = useInSight();
  const reducedMotion = useReducedMotion();
  const { artwork } = programme;
  const placeholder = live ? artwork?.placeholder : null;
  const light = placeholder ? lightOf(placeholder) : null;
  const Work = artwork?.type === "realtime" ? MirroredPiece : MirroredVideo;

  return (
    <View
      accessible
      role="img"
      aria-label={t("screens.mirror", { name: state.name })}
      style={[styles.bezel, light]}
    >
      <View style={[styles.panel, !artwork && styles.blank, !live && styles.dimmed]}>
        {artwork ? (
          <RotatedFrame rotation={state.rotation}>
            <Work
              programme={programme}
              state={state}
              moving={live && inSight && access.view && !reducedMotion}
            />
          </RotatedFrame>
        ) : (
          <Icon name="tv-outline" size={40} tone="muted" />
        )}
      </View>
    </View>
  );
}
