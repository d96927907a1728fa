/** A playlist with a work to store, a locked one, and one whose file never arrives. */
export async function prepare(world) {
  const { t, account, works, piece } = world;
  const locked = await t.make.artwork({ title: "Out of reach", accessTier: "private" });
  const slow = await t.make.artwork({ title: "Slow to arrive" });
  const { id } = await t.make.playlist(account, {
    name: "For the flight",
    works: [works[0], piece, locked, slow],
  });
  world.flight = { path: `/playlists/${id}`, slow };
}

const leftOut = (phone, t) => phone.text(t("downloads.leftOut", { count: 1 }));

// In order: each stop starts from what the one before left on the phone.
export const stops = [
  {
    name: "no downloads",
    path: () => "/downloads",
    ready: (phone, t) => phone.button(t("downloads.browse")),
  },
  {
    name: "download offer",
    path: ({ flight }) => flight.path,
    open: (phone, t) => phone.tap(t("downloads.download")),
    ready: leftOut,
  },
  {
    name: "download under way",
    path: ({ flight }) => flight.path,
    async open(phone, t, { flight }) {
      await phone.page.route(`**/${flight.slow.mediaKey}/wall.mp4*`, () => {});
      await phone.tap(t("downloads.download"));
      await phone.page.getByRole("dialog").getByRole("button").last().click();
      await phone.tap(t("downloads.states.downloading"));
    },
    ready: (phone, t) => phone.page.getByRole("dialog").getByText(t("common.works", { count: 2 })),
  },
  {
    name: "downloads",
    path: () => "/downloads",
    ready: (phone, t, { piece }) => phone.button(t("downloads.deleteWork", { title: piece.title })),
  },
  {
    name: "deleting all downloads",
    path: () => "/downloads",
    async open(phone, t) {
      await phone.tap(t("common.more"));
      await phone.tap(t("downloads.deleteAll"));
    },
    ready: (phone, t) => phone.button(t("downloads.deleteFromPhone")),
  },
];
