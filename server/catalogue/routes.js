import { z } from "zod";
import { found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { browseWorks } from "./browse.js";
import { artworkRecord, artworkType, isVisibleTo, presentArtwork } from "./present.js";
import { findWork } from "./queries.js";

const PAGE_SIZE = 30;

export function addCatalogue({ route, db, media }) {
  route(
    {
      method: "GET",
      path: "/artworks",
      summary: "Browse or search live works, newest first",
      access: "account",
      query: pageQuery(z.int(), PAGE_SIZE).extend({
        type: artworkType.or(z.literal("")).optional(),
        q: z.string().trim().max(200).optional().describe("Parts of the title or artist's name"),
        artistId: z.guid().optional(),
      }),
      response: pageOf(artworkRecord),
    },
    async ({ account, query: { cursor, limit, ...filters } }) => {
      const works = await browseWorks(db, { ...filters, before: cursor, limit: limit + 1 });
      const present = (work) => presentArtwork(work, { media, account });
      return toPage(works, limit, (work) => work.ordinal, present);
    },
  );

  route(
    {
      method: "GET",
      path: "/artworks/:id",
      summary: "One work",
      access: "account",
      response: artworkRecord,
    },
    async ({ account, params }) => {
      const work = found(await findWork(db, params.id));
      found(isVisibleTo(account, work));
      return presentArtwork(work, { media, account });
    },
  );
}
