import { useEffect, useState } from "preact/hooks";
import { pairingLink } from "../../core/pairingCode.js";
import { lazily } from "../lazily.js";

/** The QR drawing of a code. A paired wall never needs the encoder, so it is fetched apart. */
export function usePairingQr(code) {
  const [drawing, setDrawing] = useState(null);

  useEffect(() => {
    if (!code) return;
    lazily(import("./drawQr.js")).then(({ drawQr }) => setDrawing(drawQr(pairingLink(code))));
  }, [code]);

  return drawing;
}
