import { SECOND } from "../../core/clock.js";
import { createAirBlend } from "../../core/pieces/air.js";
import { fitInView, frameFor } from "../../core/pieces/frame.js";
import { composeScene } from "../../core/pieces/scene.js";
import { createCanvas } from "./createCanvas.js";

const LIGHT_STEP_MS = 5 * SECOND;
const BLEND_STEP_MS = 150;

/**
 * Plays a piece in `element`, which must be positioned and have a size of its own. The first frame
 * is drawn before this returns. `getInputs` is called for every frame.
 */
export function mountPiece(element, { piece, getInputs, fit = "cover" }) {
  const canvas = createCanvas();
  let inputs = getInputs();
  const blend = createAirBlend(inputs.weather);
  let frame;
  let composedStep;
  let request = null;
  let frames = 0;

  function draw() {
    const elapsed = performance.now();
    blend.aim(inputs.weather, elapsed);
    const stepMs = blend.isChanging(elapsed) ? BLEND_STEP_MS : LIGHT_STEP_MS;
    const at = inputs.at - (inputs.at % stepMs);
    if (at !== composedStep) {
      canvas.show(composeScene(piece, frame, { ...inputs, at }, blend.at(elapsed)));
      composedStep = at;
    }
    canvas.move(inputs.at / SECOND);
  }

  function layOut() {
    const view = { width: element.clientWidth, height: element.clientHeight };
    const { width, height } = fitInView(view, fit);
    Object.assign(canvas.svg.style, {
      position: "absolute",
      left: `${(view.width - width) / 2}px`,
      top: `${(view.height - height) / 2}px`,
      width: `${width}px`,
      height: `${height}px`,
    });
    frame = frameFor(view);
    composedStep = null;
    draw();
  }

  function tick() {
    inputs = getInputs();
    draw();
    frames += 1;
    request = requestAnimationFrame(tick);
  }

  function pause() {
    cancelAnimationFrame(request);
    request = null;
  }

  function play() {
    request ??= requestAnimationFrame(tick);
  }

  const resizes = new ResizeObserver(layOut);
  element.append(canvas.svg);
  layOut();
  resizes.observe(element);
  play();

  return {
    play,
    pause,
    frames: () => frames,
    setFit(next) {
      fit = next;
      layOut();
    },
    destroy() {
      pause();
      resizes.disconnect();
      canvas.svg.remove();
    },
  };
}
