import { SECOND } from "../../../core/clock.js";
import { createPublisher } from "../../os/publisher.js";
import { pairVendorPlayer } from "../../os/vendorPlayer.js";

/** Three boxes: one after a rollback with its exhibition on, one updating, and one with a PIN. */
export async function prepare(world) {
  const { t, account, works } = world;
  const pair = (name) => pairVendorPlayer(t, account, { name });
  const [open, updating, guarded] = [await pair("Foyer"), await pair("Annex"), await pair("Vault")];
  world.boxes = { open, updating, guarded };
  await (await createPublisher(t)).publish("1.1.0");
  await guarded.admin.setPin("2468");

  const at = t.clock.now();
  await open.device.post("/devices/report", {
    ...reportOf({ phase: "failed", reason: "rolledBack", at }),
    faults: [
      { kind: "crashed", at: at + 20 * SECOND, endedAt: null, restarts: 0 },
      { kind: "frozen", at, endedAt: at + 12 * SECOND, restarts: 1 },
    ],
  });

  const { id } = await t.make.playlist(account, { name: "Nocturnes", works: [works[0]] });
  const storage = { artworkIds: [works[0].id], current: null, full: false, usedBytes: 1 };
  await t.db.run("UPDATE players SET storage = $2 WHERE id = $1", [open.player.id, storage]);
  await open.admin.change({ offlineExhibition: true, offlinePlaylistId: id });
}

const reportOf = (update) => ({
  version: "1.0.0",
  hasKey: true,
  update: { version: "1.1.0", progress: 0.6, reason: null, ...update },
  faults: [],
});

const pathOf = (box) => (world) => `/screens/${world.boxes[box].player.id}/admin`;

export const stops = [
  {
    name: "device admin",
    path: pathOf("open"),
    ready: (phone, t) => phone.button(t("deviceAdmin.update.apply")),
  },
  {
    name: "update under way",
    path: pathOf("updating"),
    open: (_phone, _t, { t, boxes }) =>
      boxes.updating.device.post(
        "/devices/report",
        reportOf({ phase: "downloading", at: t.clock.now() }),
      ),
    ready: (phone, t) => phone.text(t("deviceAdmin.update.steps.verifying")),
  },
  {
    name: "exhibition playlists",
    path: pathOf("open"),
    open: (phone) => phone.text("Nocturnes").click(),
    ready: (phone, t) => phone.button(t("deviceAdmin.exhibition.store")).first(),
  },
  {
    name: "new PIN",
    path: pathOf("open"),
    open: (phone, t) => phone.text(t("deviceAdmin.pin.set")).click(),
    ready: (phone, t) => phone.button(t("deviceAdmin.pin.deleteDigit")),
  },
  {
    name: "PIN entry",
    path: pathOf("guarded"),
    ready: (phone, t) => phone.button(t("deviceAdmin.pin.forgot")),
  },
  {
    name: "PIN reset",
    path: pathOf("guarded"),
    open: (phone, t) => phone.tap(t("deviceAdmin.pin.forgot")),
    ready: (phone, t) => phone.field(t("deviceAdmin.pin.password")),
  },
];
