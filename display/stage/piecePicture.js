import { lazily } from "../lazily.js";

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
  const { knowsPiece, mountPiece } = await lazily(import("../pieces/mountPiece.js"));
  if (signal.aborted) throw signal.reason;
  const pieceId = firstCue.artwork.mediaKey;
  if (!knowsPiece(pieceId)) return openThumbnail(element, firstCue.artwork);

  let cue = firstCue;
  const piece = mountPiece(element, { pieceId, fit: cue.fit, getInputs: () => cue.inputs() });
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
