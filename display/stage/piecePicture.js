import { lazily } from "../lazily.js";
import { loadPiece } from "../pieces/loadPiece.js";

const nothing = () => {};

async function openThumbnail(element, { posterUrl, thumbUrl }) {
  const image = Object.assign(new Image(), { alt: "", src: posterUrl ?? thumbUrl });
  await image.decode();
  element.append(image);
  return {
    follow: nothing,
    linger: nothing,
    leave: nothing,
    progress: () => ({ frames: 0, still: true }),
  };
}

/** A real-time piece, or its thumbnail if it is newer than this display. */
export async function openPiece(element, firstCue, signal) {
  const [work, { mountPiece }] = await lazily(
    Promise.all([loadPiece(firstCue.artwork.mediaKey), import("../pieces/mountPiece.js")]),
  );
  if (signal.aborted) throw signal.reason;
  if (!work) return openThumbnail(element, firstCue.artwork);

  let cue = firstCue;
  const piece = mountPiece(element, { piece: work, fit: cue.fit, getInputs: () => cue.inputs() });
  signal.addEventListener("abort", piece.destroy);
  piece.pause();

  return {
    follow(latest) {
      if (latest.fit !== cue.fit) piece.setFit(latest.fit);
      cue = latest;
      if (cue.paused) piece.pause();
      else piece.play();
    },
    linger: piece.play,
    leave: nothing,
    progress: () => ({ frames: piece.frames() }),
  };
}
