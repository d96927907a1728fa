import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { createStore } from "zustand";
import { DAY, SECOND } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { createPlays } from "./plays";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

const FILM = { id: "film", type: "video", durationMs: 60 * SECOND };
const clock = createTestClock();
const offline = () => Promise.reject(new Error("unreachable"));

async function launch(userId, post) {
  const session = { store: createStore(() => ({ user: { id: userId } })) };
  const plays = createPlays({ api: { post }, time: clock, session });
  await plays.restore();
  return plays;
}

beforeEach(() => {
  AppState.currentState = "active";
  return AsyncStorage.clear();
});

test("offline plays survive a restart and weeks, and go out once, for their own account only", async () => {
  const before = await launch("mina", offline);
  before.watch(FILM)(45 * SECOND);
  await before.report();
  clock.jump(21 * DAY);

  const post = jest.fn(async () => {});
  await (await launch("someone else", post)).report();
  expect(post).not.toHaveBeenCalled();

  await (await launch("mina", post)).report();
  await (await launch("mina", post)).report();
  const totals = [{ artworkId: "film", day: "2027-03-10", plays: 1, seconds: 45 }];
  expect(post.mock.calls).toEqual([["/plays", { counterId: expect.any(String), totals }]]);
});

test("nothing counts while the app is in the background", async () => {
  const post = jest.fn();
  const plays = await launch("mina", post);
  AppState.currentState = "background";
  plays.watch(FILM)(45 * SECOND);
  await plays.report();
  expect(post).not.toHaveBeenCalled();
});
