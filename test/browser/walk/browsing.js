export async function prepare(world) {
  const { t, account } = world;
  world.locked = await t.make.artwork({
    title: "Gold",
    accessTier: "private",
    description: "Folhas de ouro.",
    sourceLang: "pt",
  });
  world.emptyPlaylist = await t.make.playlist(account, { name: "Later" });
  await t.admin("invite", "guest@example.com");
  world.inviteToken = t.mailbox.at(-1).text.match(/token=([\w-]+)/)[1];
}

const heading = (key) => (phone, t) => phone.heading(t(key));
const button = (key) => (phone, t) => phone.button(t(key));
const text = (key) => (phone, t) => phone.text(t(key));
const taps =
  (...keys) =>
  async (phone, t) => {
    for (const key of keys) await phone.tap(t(key));
  };

const video = ({ works }) => `/artworks/${works[0].id}`;
const playlist = (world) => `/playlists/${world.playlist.id}`;

export const stops = [
  {
    name: "sign-in",
    signedOut: true,
    path: () => "/",
    open: taps("auth.signIn"),
    ready: text("auth.emailRule"),
  },
  {
    name: "forgot password",
    signedOut: true,
    path: () => "/forgot-password",
    ready: button("auth.sendLink"),
  },
  {
    name: "invitation",
    signedOut: true,
    path: (world) => `/invite?token=${world.inviteToken}`,
    ready: button("auth.setPassword"),
  },
  {
    name: "expired link",
    signedOut: true,
    path: () => "/invite?token=old",
    ready: button("auth.newLink"),
  },
  { name: "discover", path: () => "/", ready: (phone) => phone.text("Gold") },
  {
    name: "no match",
    path: () => "/",
    open: (phone, t) => phone.field(t("discover.search")).fill("zzz"),
    ready: heading("discover.noMatch"),
  },
  { name: "video", path: video, ready: button("artwork.playFullScreen") },
  {
    name: "locked work",
    path: ({ locked }) => `/artworks/${locked.id}`,
    ready: text("artwork.notInAccess"),
  },
  {
    name: "add to playlist",
    path: video,
    open: taps("artwork.addToPlaylist"),
    ready: text("playlists.alreadyIn"),
  },
  {
    name: "player",
    path: (world) => `/play?playlistId=${world.playlist.id}`,
    open: taps("common.pause"),
    ready: button("common.play"),
  },
  { name: "playlists", path: () => "/playlists", ready: (phone) => phone.text("Later") },
  { name: "playlist", path: playlist, ready: button("playlists.onceThrough") },
  {
    name: "empty playlist",
    path: ({ emptyPlaylist }) => `/playlists/${emptyPlaylist.id}`,
    ready: heading("playlists.noWorks"),
  },
  {
    name: "stay",
    path: playlist,
    open: taps("playlists.onceThrough"),
    ready: heading("playlists.stay"),
  },
  {
    name: "delete playlist",
    path: playlist,
    open: taps("common.more", "playlists.delete"),
    ready: button("common.delete"),
  },
  { name: "settings", path: () => "/settings", ready: button("privacy.title") },
  {
    name: "sign out",
    path: () => "/settings",
    open: taps("settings.signOut.action"),
    ready: heading("settings.signOut.question"),
  },
  { name: "language", path: () => "/settings/language", ready: heading("settings.language") },
  { name: "change password", path: () => "/settings/password", ready: button("common.save") },
  { name: "privacy", path: () => "/settings/privacy", ready: heading("privacy.title") },
  { name: "credits", path: () => "/settings/credits", ready: heading("settings.credits.title") },
  {
    name: "delete account",
    path: () => "/settings/delete-account",
    ready: button("settings.deletion.action"),
  },
];
