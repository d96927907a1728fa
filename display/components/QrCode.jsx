import { useEffect, useState } from "preact/hooks";

const QUIET_ZONE = 3;

export default function QrCode({ text, label }) {
  const [drawing, setDrawing] = useState(null);

  useEffect(() => {
    // A paired wall never needs the encoder, so it is fetched apart.
    import("./drawQr.js").then(({ drawQr }) => setDrawing(drawQr(text)));
  }, [text]);

  const side = (drawing?.size ?? 0) + 2 * QUIET_ZONE;
  return (
    <svg
      className="qr"
      role="img"
      aria-label={label}
      viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}
    >
      {drawing && <path d={drawing.path} />}
    </svg>
  );
}
