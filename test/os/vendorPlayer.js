import { hash } from "node:crypto";
import { CAPABILITIES } from "../../core/players.js";

export const VENDOR_DEVICE = {
  model: "Oriel OS",
  osType: "vendorOS",
  osVersion: "1.0.0",
  capabilities: CAPABILITIES,
};

/** The owner's side of a paired player's Device Admin. */
export function adminOf(owner, player) {
  const path = `/players/${player.id}/admin`;
  const read = async () => (await owner.api.get(path)).body;
  const pinBody = async (pin) => ({
    pinDigest: hash("sha256", `${(await read()).pinSalt}:${pin}`),
  });
  const headers = (token) => (token ? { "X-Admin-Token": token } : {});

  return {
    path,
    read,
    pinBody,
    headers,
    change: (changes, token) => owner.api.patch(path, changes, headers(token)),
    unlock: async (pin) => owner.api.post(`${path}/unlock`, await pinBody(pin)),
    setPin: async (pin, token) => owner.api.put(`${path}/pin`, await pinBody(pin), headers(token)),
  };
}

/** Registers and pairs a vendorOS device that has yet to connect. */
export async function pairVendorPlayer(t, owner, { name = "Hall", ...device } = {}) {
  const { body: registered } = await t.api.post("/devices", { ...VENDOR_DEVICE, ...device });
  const { body: player } = await owner.api.post("/pairing", { code: registered.code, name });
  const identity = { id: registered.id, token: registered.token };
  return { player, identity, device: t.as(identity.token), admin: adminOf(owner, player) };
}
