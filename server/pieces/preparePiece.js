import { mkdir } from "node:fs/promises";
import { encode } from "blurhash";
import { HOUR, SECOND } from "../../core/clock.js";
import { frameFor } from "../../core/pieces/frame.js";
import { composeScene } from "../../core/pieces/scene.js";
import { sceneMarkup } from "../../core/pieces/svg.js";

const POSTER = { width: 1920, height: 1080 };
const THUMB_WIDTH = 960;
const PLACEHOLDER_SIDE = 32;
const EQUINOX = Date.UTC(2027, 2, 20);
const MID_LATITUDE = { lat: 40, lon: 0, tz: "UTC" };

/** Draws the piece's poster and thumbnail into the media folder, and describes it as a work. */
export async function preparePiece(piece, media) {
  const { id, inputs, posterHour } = piece;
  // Loaded here, since every operator's command would otherwise wait for it.
  const { default: sharp } = await import("sharp");
  const at = EQUINOX + posterHour * HOUR;
  const scene = composeScene(piece, frameFor(POSTER), { at, place: MID_LATITUDE, weather: null });
  const [poster, thumb] = ["poster.jpg", "thumb.jpg"].map((name) => media.pathOf(id, name));

  await mkdir(media.pathOf(id, ""), { recursive: true });
  const drawing = Buffer.from(sceneMarkup(scene, at / SECOND, POSTER));
  await sharp(drawing).jpeg({ quality: 92, chromaSubsampling: "4:4:4" }).toFile(poster);
  await sharp(poster).resize(THUMB_WIDTH).jpeg({ quality: 86 }).toFile(thumb);
  const pixels = await sharp(thumb)
    .resize(PLACEHOLDER_SIDE, PLACEHOLDER_SIDE, { fit: "fill" })
    .ensureAlpha()
    .raw()
    .toBuffer();

  const placeholder = encode(
    new Uint8ClampedArray(pixels),
    PLACEHOLDER_SIDE,
    PLACEHOLDER_SIDE,
    4,
    4,
  );
  return { type: "realtime", inputs, manifest: { mediaKey: id, placeholder } };
}
