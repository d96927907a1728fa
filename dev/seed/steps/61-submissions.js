import { randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";
import { DAY } from "../../../core/clock.js";
import { insertArtwork } from "../../../server/catalogue/queries.js";
import { listOwnWorks } from "../../../server/results/queries.js";
import { decide } from "../../../server/review/decide.js";

const SUBMISSIONS = [
  {
    numeral: "II",
    daysAgo: 19,
    decision: "reject",
    reason: "The loop jumps where it starts again. We would love to see a seamless version.",
  },
  { numeral: "III", daysAgo: 3 },
];

/** Gives each artist login works in review, made from copies of their live ones. */
export async function seed({ db, media, clock, accounts }) {
  for (const { artistId } of [accounts.all, accounts.artist]) {
    const videos = (await listOwnWorks(db, artistId)).filter(({ type }) => type === "video");
    for (const [index, { numeral, daysAgo, ...review }] of SUBMISSIONS.entries()) {
      const source = videos[index % videos.length];
      const manifest = { ...source, mediaKey: randomUUID() };
      await cp(media.pathOf(source.mediaKey, ""), media.pathOf(manifest.mediaKey, ""), {
        recursive: true,
      });
      const work = {
        ...source,
        title: `${source.title} ${numeral}`,
        reviewStatus: "pending",
        manifest,
      };
      const { id } = await insertArtwork(db, work, clock.now() - daysAgo * DAY);
      if (review.decision) await decide(db, id, review, clock.now());
    }
  }
}
