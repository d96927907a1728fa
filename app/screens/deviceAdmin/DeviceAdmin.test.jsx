import { createHash } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { MINUTE, SECOND } from "../../../core/clock.js";
import { BLANK_STATE } from "../../../core/programme.js";
import { Refusal } from "../../../test/app/memoryBackend.js";
import { renderApp } from "../../../test/app/renderApp";

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));

const RIGHT_DIGEST = createHash("sha256").update("salt:2468").digest("hex");
const HALL = {
  id: "hall",
  name: "Hall",
  model: "Oriel OS",
  osType: "vendorOS",
  capabilities: ["admin"],
  status: "playing",
  state: BLANK_STATE,
};
const ADMIN = {
  playerId: "hall",
  pinSet: false,
  pinSalt: "salt",
  lockedUntil: null,
  autoRecovery: true,
  installedVersion: "1.0.0",
  available: null,
  update: null,
  faults: [],
};

const openAdmin = (admin) =>
  renderApp({
    access: { screens: true },
    link: "screens/hall/admin",
    prepare(backend) {
      backend.on("GET /players/hall", () => HALL);
      backend.on("GET /players/hall/admin", () => ({ ...ADMIN, ...admin }));
    },
  });

async function enter(pin) {
  await screen.findByText("Enter the PIN for Hall");
  for (const digit of pin) fireEvent.press(screen.getByText(digit));
  fireEvent.press(screen.getByLabelText("Unlock"));
}

test("the lock counts down, and the PIN is asked again after five minutes", async () => {
  const { backend, clock } = await openAdmin({ pinSet: true });
  const inMs = (ms) => new Date(clock.now() + ms).toISOString();
  backend.on("POST /players/hall/admin/unlock", ({ body }) => {
    if (body.pinDigest === RIGHT_DIGEST) return { adminToken: "a", expiresAt: inMs(5 * MINUTE) };
    throw new Refusal(403, "wrong_pin", { triesLeft: 0, lockedUntil: inMs(MINUTE) });
  });

  await enter("1111");
  await screen.findByText("Try again in 60 seconds");
  await act(() => clock.advance(59 * SECOND));
  expect(screen.getByText("Try again in 1 second")).toBeOnTheScreen();
  await act(() => clock.advance(SECOND));

  await enter("2468");
  await screen.findByText("Up to date");
  await act(() => clock.advance(5 * MINUTE));
  expect(screen.getByText("Enter the PIN for Hall")).toBeOnTheScreen();
});

test("a refused switch goes back, and a PIN set meanwhile is asked for", async () => {
  const { backend } = await openAdmin();
  const refuseWith = (status, code) =>
    backend.on("PATCH /players/hall/admin", () => Promise.reject(new Refusal(status, code)));

  refuseWith(500, "internal");
  fireEvent.press(await screen.findByText("Auto-recovery"));
  const retry = await screen.findByText("Retry");
  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
  expect(screen.queryByText("Offline exhibition")).toBeNull();

  refuseWith(403, "pin_required");
  fireEvent.press(retry);
  expect(await screen.findByText("Enter the PIN for Hall")).toBeOnTheScreen();
});
