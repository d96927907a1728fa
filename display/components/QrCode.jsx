const QUIET_ZONE = 3;

/** An empty white card until there is a `drawing`, so that nothing moves when it comes. */
export default function QrCode({ drawing, label }) {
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
