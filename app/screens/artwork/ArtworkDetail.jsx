import { useTranslation } from "react-i18next";
import FactGrid from "../../components/FactGrid";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useArtwork } from "../../hooks/useArtworks";
import { useFormat } from "../../hooks/useFormat";
import { usePieceTrial } from "../../hooks/usePieceTrial";
import PieceInputsPanel from "../weather/PieceInputsPanel";
import ArtworkActions from "./ArtworkActions";
import ArtworkWords from "./ArtworkWords";
import PreviewPlayer from "./PreviewPlayer";

function AboutVideo({ artwork }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <PreviewPlayer artwork={artwork} />
      <ArtworkWords artwork={artwork} />
      <FactGrid
        facts={[
          { icon: "film-outline", label: t("artwork.type"), value: t("common.types.video") },
          {
            icon: "time-outline",
            label: t("artwork.duration"),
            value: format.duration(artwork.durationSec),
          },
          {
            icon: "crop-outline",
            label: t("artwork.size"),
            value: `${artwork.width} × ${artwork.height}`,
          },
          {
            icon: "volume-medium-outline",
            label: t("artwork.sound"),
            value: artwork.hasAudio ? t("artwork.withSound") : t("artwork.silent"),
          },
        ]}
      />
    </>
  );
}

function AboutPiece({ artwork }) {
  const trial = usePieceTrial();
  return (
    <>
      <PreviewPlayer artwork={artwork} inputs={trial.inputs} />
      <ArtworkWords artwork={artwork} />
      <PieceInputsPanel artwork={artwork} trial={trial} />
    </>
  );
}

export default function ArtworkDetail({ route }) {
  const query = useArtwork(route.params.id);
  return (
    <Screen key={route.params.id}>
      <QueryView query={query} skeleton={<Skeleton picture rows={2} />}>
        {(artwork) => (
          <>
            {artwork.type === "video" ? (
              <AboutVideo artwork={artwork} />
            ) : (
              <AboutPiece artwork={artwork} />
            )}
            <ArtworkActions artwork={artwork} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
