import { utcDay } from "../../../core/plays.js";
import { presentOwnWork } from "../../results/present.js";
import { listWaitingWorks } from "../../results/queries.js";
import { decide, DECISIONS, readWorkId } from "../../review/decide.js";
import { mailDecision } from "../../studio/mailArtist.js";
import { createChoiceArgument } from "../choiceArgument.js";
import { formatTable } from "../table.js";

function watchUrl({ media, clock }, { mediaKey, files }) {
  if (!files) return media.pictureUrl(mediaKey, "poster.jpg");
  return media.signedLink(mediaKey, files.wall.name, clock.now()).url;
}

const describe = ({ artwork, reviewStatus, submittedAt, url }) =>
  formatTable(
    ["Work", `${artwork.title} by ${artwork.artistName}`],
    [
      ["Id", artwork.id],
      ["Status", `${reviewStatus}, submitted ${utcDay(submittedAt)}`],
      ["Text", `(${artwork.sourceLang}) ${artwork.description}`],
      ["Watch", url],
    ],
  );

async function listWaiting(services) {
  const waiting = (await listWaitingWorks(services.db)).map((work) => ({
    ...presentOwnWork(work, services),
    url: watchUrl(services, work),
  }));
  if (waiting.length === 0) return { json: [], text: "Nothing is waiting for review." };
  return {
    json: waiting,
    text: [...waiting.map(describe), "Links work for an hour."].join("\n\n"),
  };
}

export const command = {
  name: "review",
  description: "list the works that are waiting, or decide on one",
  define: (review) =>
    review
      .addArgument(createChoiceArgument("[decision]", "leave out to list", Object.keys(DECISIONS)))
      .argument("[id]", "the work's id")
      .option("--reason <text>", "why it is rejected or withdrawn; the artist reads this"),

  async run(services, { args: [decision, id = ""], options }) {
    if (!decision) return listWaiting(services);
    const reason = options.reason?.trim() || null;
    const work = await decide(
      services.db,
      readWorkId(id),
      { decision, reason },
      services.clock.now(),
    );
    return {
      json: presentOwnWork(work, services),
      text: formatTable(
        ["Work", "Artist", "Status"],
        [[work.title, work.artistName, work.reviewStatus]],
      ),
      notice: (await mailDecision(services, work)).join("\n"),
    };
  },
};
