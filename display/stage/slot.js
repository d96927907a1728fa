import { openPiece } from "./piecePicture.js";
import { openVideo } from "./videoPicture.js";

const FADE = { duration: 900, easing: "ease-in-out" };

/** One layer of the stage. It loads unseen, and calls `onSettled` with a picture or a failure. */
export function openSlot(stageElement, cue, onSettled) {
  const element = document.createElement("div");
  element.className = "slot";
  element.dataset.artwork = cue.artwork.id;
  stageElement.append(element);

  const closing = new AbortController();
  let endFade = null;

  const slot = {
    key: cue.key,
    artwork: cue.artwork,
    picture: null,
    failed: false,
    fadeTo(opacity, onDone) {
      const fade = element.animate({ opacity: [1 - opacity, opacity] }, FADE);
      element.style.opacity = opacity;
      endFade = fade.onfinish = () => {
        endFade = fade.onfinish = null;
        fade.cancel();
        onDone();
      };
    },
    finishFade: () => endFade?.(),
    isFading: () => endFade !== null,
    close() {
      closing.abort();
      element.remove();
    },
  };

  const open = cue.artwork.type === "video" ? openVideo : openPiece;
  open(element, cue, closing.signal)
    .then(
      (picture) => (slot.picture = picture),
      () => (slot.failed = true),
    )
    .then(() => closing.signal.aborted || onSettled());
  return slot;
}
