import { useCallback } from "preact/hooks";
import { Language } from "../useTranslation.js";
import "./Wall.css";
import HoldingPicture from "./HoldingPicture.jsx";
import PairingScreen from "./PairingScreen.jsx";
import WallLabel from "./WallLabel.jsx";
import Welcome from "./Welcome.jsx";

/** Everything on the screen, back to front, turned as the screen is hung. */
export default function Wall(view) {
  const { stageElement, language, state, connected, hasWeather, artwork, covered } = view;
  const { playerId, pairing, fit, rotation } = state;
  const isNew = playerId && !state.content && state.schedules.length === 0;
  const holdStage = useCallback((holder) => holder?.append(stageElement), [stageElement]);

  return (
    <Language.Provider value={language}>
      <div
        className={rotation % 180 ? "wall sideways" : "wall"}
        style={{ "--fit": fit, "--rotation": `${rotation}deg` }}
      >
        {!covered && <HoldingPicture />}
        <div ref={holdStage} role="img" aria-label={artwork?.title} aria-hidden={!artwork} />
        {!playerId && <PairingScreen code={connected ? pairing?.code : null} />}
        {isNew && !artwork && <Welcome name={state.name} />}
        {artwork && state.label && (
          <WallLabel key={artwork.id} artwork={artwork} hasWeather={hasWeather} />
        )}
      </div>
    </Language.Provider>
  );
}
