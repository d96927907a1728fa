import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { SECOND } from "../../../core/clock.js";
import { knowsPiece } from "../../../core/pieces/catalogue.js";
import PieceView from "../../components/PieceView";
import { useServices } from "../../context/ServicesContext";
import { usePieceInputs } from "../../hooks/usePieceInputs";

/** A real-time piece, fed by the time and weather here unless `inputs` are being tried. */
export default function PiecePlayback({ artwork, inputs, fit, paused, onAdvance }) {
  const { clock } = useServices();
  const hereAndNow = usePieceInputs();
  const advance = useEffectEvent(() => onAdvance(SECOND));
  const moving = !paused && knowsPiece(artwork.mediaKey);

  useEffect(() => (moving ? clock.every(SECOND, () => advance()) : undefined), [clock, moving]);

  return (
    <PieceView
      animated
      essential
      artwork={artwork}
      inputs={inputs ?? hereAndNow}
      fit={fit}
      paused={paused}
      style={StyleSheet.absoluteFill}
    />
  );
}
