import { MINUTE } from "../../core/clock.js";
import { clientAddress } from "../http/clientAddress.js";
import { createRateLimit } from "../limits/rateLimit.js";
import { currentCodes } from "../pairing/codes.js";
import { deviceRecord } from "../players/records.js";
import { randomToken } from "../tokens.js";
import { deviceInput } from "./messages.js";
import { insertDevice } from "./queries.js";

// A venue's screens all switch on together, behind one address.
export const REGISTRATIONS = { name: "devices", max: 1200, windowMs: 10 * MINUTE };

export function addDeviceRoutes(server) {
  const { db, clock } = server;
  const registrations = createRateLimit(server, REGISTRATIONS);

  server.route(
    {
      method: "POST",
      path: "/devices",
      summary: "Register a display and get its pairing code",
      response: deviceRecord,
      access: "public",
      body: deviceInput,
      status: 201,
      errors: ["rate_limited"],
    },
    async ({ body, request }) => {
      await registrations.take(clientAddress(request));
      const token = randomToken();
      const { id } = await insertDevice(db, { ...body, token }, clock.now());
      const codes = await currentCodes(db, [id], clock.now());
      return { id, token, ...codes.get(id) };
    },
  );
}
