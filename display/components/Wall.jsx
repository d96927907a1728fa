import { useCallback } from "preact/hooks";
import { usePairingQr } from "../hooks/usePairingQr.js";
import { Language } from "../hooks/useTranslation.js";
import "./Wall.css";
import HoldingPicture from "./HoldingPicture.jsx";
import PairingScreen from "./PairingScreen.jsx";
import WallLabel from "./WallLabel.jsx";
import Welcome from "./Welcome.jsx";

/** Everything on the screen, back to front, turned as the screen is hung. */
export default function Wall(view) {
  const { stageElement, language, state, connected, showing, hasWeather, artwork, covered } = view;
  const { playerId, pairing, fit, rotation } = state;
  const code = connected ? pairing?.code : null;
  const qr = usePairingQr(code);
  const pictureIsUp = code ? qr !== null : showing;
  const isNew = playerId && !state.content && state.schedules.length === 0;
  const holdStage = useCallback((holder) => holder?.append(stageElement), [stageElement]);

  return (
    <Language.Provider value={pictureIsUp ? language : null}>
      <div
        className={rotation % 180 ? "wall sideways" : "wall"}
        style={{ "--fit": fit, "--rotation": `${rotation}deg` }}
      >
        {!covered && <HoldingPicture />}
        <div ref={holdStage} role="img" aria-label={artwork?.title} aria-hidden={!artwork} />
        {!playerId && <PairingScreen code={code} qr={qr} />}
        {isNew && !artwork && <Welcome name={state.name} />}
        {artwork && state.label && (
          <WallLabel key={artwork.id} artwork={artwork} hasWeather={hasWeather} />
        )}
      </div>
    </Language.Provider>
  );
}
