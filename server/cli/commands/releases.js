import { listReleases } from "../../releases/queries.js";
import { formatTable } from "../table.js";

const HEADINGS = ["Version", "Published", "Runs on", "Failed on", "Notes"];

export const command = {
  name: "releases",
  description: "list Oriel OS releases and how they fare on screens",

  async run({ db }) {
    const releases = await listReleases(db);
    const rows = releases.map((release) => [
      release.version,
      release.withdrawn ? "withdrawn" : release.publishedAt.toISOString().slice(0, 10),
      release.installedOn,
      release.failedOn,
      release.notes.split("\n")[0],
    ]);
    return { json: releases, text: rows.length ? formatTable(HEADINGS, rows) : "No releases yet." };
  },
};
