import { join } from "node:path";
import { HOUR } from "../../core/clock.js";
import { createSigner } from "../tokens.js";

export const MEDIA_LINK_MS = HOUR;

/** The media folder, and the addresses at which its files are served. */
export function createMediaStore({ mediaDir, publicUrl, signingSecret }) {
  const signer = createSigner(signingSecret);
  const claim = (mediaKey, name, expires) => `${mediaKey}/${name}/${expires}`;

  return {
    dir: mediaDir,
    pathOf: (mediaKey, name) => join(mediaDir, mediaKey, name),
    pictureUrl: (mediaKey, name) => `${publicUrl}/pictures/${mediaKey}/${name}`,

    /** An address that serves one file to whoever holds it, until it expires. */
    signedLink(mediaKey, name, now, lifeMs = MEDIA_LINK_MS) {
      const expires = Math.floor(now + lifeMs);
      const signature = signer.sign("media", claim(mediaKey, name, expires));
      return {
        url: `${publicUrl}/media/${mediaKey}/${name}?expires=${expires}&signature=${signature}`,
        expiresAt: new Date(expires).toISOString(),
      };
    },

    isSigned: ({ mediaKey, name, expires, signature }) =>
      signer.verify("media", claim(mediaKey, name, expires), signature),
  };
}
