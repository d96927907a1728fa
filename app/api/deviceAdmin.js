import { queryOptions } from "@tanstack/react-query";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { saltedPin } from "../../core/pin.js";
import { KEPT } from "../services/serverData";
import { allPages } from "./allPages";

// Stored on the phone, and with it the end of a PIN lock; the server alone enforces that.
export const DEVICE_ADMIN = [KEPT, "deviceAdmin"];

const adminPath = (playerId) => `/players/${playerId}/admin`;
const byId = (items) => new Map(items.map((item) => [item.id, item]));

export const adminQuery = (api, playerId) =>
  queryOptions({
    queryKey: [...DEVICE_ADMIN, playerId],
    queryFn: ({ signal }) => api.get(adminPath(playerId), { signal }),
    staleTime: 0,
  });

/** How much of each playlist the player holds, by playlist id. */
export const readinessQuery = (api, playerId) =>
  queryOptions({
    queryKey: [...DEVICE_ADMIN, playerId, "playlists"],
    queryFn: () => allPages(api, `${adminPath(playerId)}/playlists`),
    select: byId,
    staleTime: 0,
  });

/** `token` is what unlocking or setting a PIN answered, or null where there is no PIN. */
export const adminHeaders = (token) => (token ? { "X-Admin-Token": token.adminToken } : {});

const pinBody = async ({ pinSalt }, pin) => ({
  pinDigest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, saltedPin(pinSalt, pin)),
});

export const unlockAdmin = async (api, admin, pin) =>
  api.post(`${adminPath(admin.playerId)}/unlock`, await pinBody(admin, pin));

export const savePin = async (api, admin, pin, headers) =>
  api.put(`${adminPath(admin.playerId)}/pin`, await pinBody(admin, pin), { headers });

export const removePin = (api, playerId, headers) =>
  api.delete(`${adminPath(playerId)}/pin`, { headers });

export const resetPin = (api, playerId, password) =>
  api.post(`${adminPath(playerId)}/pin/reset`, { password });

export const changeAdmin = (api, playerId, changes, headers) =>
  api.patch(adminPath(playerId), changes, { headers });
