import { z } from "zod";
import { isLicensed, isOwnWork } from "../../core/access.js";
import { SECOND } from "../../core/clock.js";

export const artworkType = z.enum(["video", "realtime"]);

export const artworkRecord = z
  .object({
    id: z.uuid(),
    title: z.string(),
    artistId: z.uuid(),
    artistName: z.string(),
    description: z.string(),
    sourceLang: z.string(),
    type: artworkType,
    durationSec: z.int().nullable(),
    durationMs: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    hasAudio: z.boolean(),
    thumbUrl: z.url(),
    posterUrl: z.url(),
    placeholder: z.string().nullable().describe("A BlurHash"),
    mediaKey: z.string().describe("For a real-time work, the id of the piece that draws it"),
    inputs: z.array(z.enum(["time", "weather"])),
    accessTier: z.string(),
    licensed: z.boolean(),
    downloadBytes: z.int(),
  })
  .meta({ id: "Artwork" });

/** Every account sees live works; an artist also sees their own at any status. */
export const isVisibleTo = (account, work) =>
  work.reviewStatus === "live" || isOwnWork(account, work);

/** The API's Artwork, as one account sees it. Without an account it is licensed to nobody. */
export function presentArtwork(work, { media, account = { tiers: [] } }) {
  return {
    id: work.id,
    title: work.title,
    artistId: work.artistId,
    artistName: work.artistName,
    description: work.description,
    sourceLang: work.sourceLang,
    type: work.type,
    durationSec: work.durationMs && Math.max(1, Math.round(work.durationMs / SECOND)),
    durationMs: work.durationMs,
    width: work.width,
    height: work.height,
    hasAudio: work.hasAudio,
    thumbUrl: media.pictureUrl(work.mediaKey, "thumb.jpg"),
    posterUrl: media.pictureUrl(work.mediaKey, "poster.jpg"),
    placeholder: work.placeholder,
    mediaKey: work.mediaKey,
    inputs: work.inputs,
    accessTier: work.accessTier,
    licensed: isLicensed(account, work),
    downloadBytes: work.files?.phone.bytes ?? 0,
  };
}
