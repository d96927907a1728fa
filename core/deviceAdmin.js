import { z } from "zod";

export const hasDeviceAdmin = ({ osType, capabilities }) =>
  osType === "vendorOS" && capabilities.includes("admin");

export const adminChanges = z
  .object({
    autoRecovery: z.boolean(),
    offlineExhibition: z.boolean(),
    offlinePlaylistId: z.guid().toLowerCase().nullable(),
  })
  .partial();
