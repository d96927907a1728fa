import { useLayoutEffect, useRef } from "preact/hooks";
import { useTranslation } from "../hooks/useTranslation.js";
import { paintGlitter, paintNight } from "./paintNocturne.js";
import "./HoldingPicture.css";

const LONGEST_SIDE = 2560;

function paint(picture) {
  const { clientWidth, clientHeight } = picture;
  const scale = Math.min(devicePixelRatio, LONGEST_SIDE / Math.max(clientWidth, clientHeight));
  for (const canvas of picture.children) {
    canvas.width = clientWidth * scale;
    canvas.height = clientHeight * scale;
  }
  const [night, ebb, flow] = picture.children;
  paintNight(night);
  paintGlitter(ebb, 104729);
  paintGlitter(flow, 1299709);
}

export default function HoldingPicture() {
  const t = useTranslation();
  const picture = useRef(null);

  useLayoutEffect(() => {
    const element = picture.current;
    const observer = new ResizeObserver(() => paint(element));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={picture} className="holding" role="img" aria-label={t("display.holdingPicture")}>
      <canvas />
      <canvas className="holding-glitter" />
      <canvas className="holding-glitter" />
    </div>
  );
}
