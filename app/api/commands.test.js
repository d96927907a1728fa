import { SECOND } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { sendCommand, sendGroupCommand } from "./commands";

const PAUSE = { kind: "pause" };
const SENT = { id: "one", state: "sent" };
const ACKED = { id: "one", state: "acked" };

/** Returns services whose API resolves every POST and GET with `response`. */
function createMockServices(response) {
  const api = {
    post: jest.fn().mockResolvedValue(response),
    get: jest.fn().mockResolvedValue(response),
  };
  return { api, clock: createTestClock() };
}

test("an unacknowledged command is polled every 2 seconds", async () => {
  const services = createMockServices(SENT);
  sendCommand(services, "hall", PAUSE);

  await services.clock.advance(6 * SECOND - 1);
  expect(services.api.get).toHaveBeenCalledTimes(2);
  await services.clock.advance(1);
  expect(services.api.get).toHaveBeenCalledTimes(3);
});

test("an unacknowledged command fails after 15 seconds", async () => {
  const services = createMockServices(SENT);
  const onError = jest.fn();
  sendCommand(services, "hall", PAUSE).catch(onError);

  await services.clock.advance(15 * SECOND - 1);
  expect(onError).not.toHaveBeenCalled();
  await services.clock.advance(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "not_acked" }));
});

test("a command that the screen refuses is not reported as unanswered", async () => {
  const services = createMockServices({ id: "one", state: "failed", error: "noRelease" });
  await expect(sendCommand(services, "hall", PAUSE)).rejects.toMatchObject({
    code: "command_refused",
  });
});

test("a failed poll does not fail a command that is acked later", async () => {
  const services = createMockServices(SENT);
  services.api.get.mockRejectedValueOnce(new Error("Network Error")).mockResolvedValue(ACKED);

  const result = sendCommand(services, "hall", PAUSE);
  await services.clock.advance(4 * SECOND);
  expect(await result).toEqual(ACKED);
});

test("group members that never ack are reported as missed", async () => {
  const services = createMockServices({ id: "all", items: [ACKED, SENT] });

  const result = sendGroupCommand(services, "ground-floor", PAUSE);
  await services.clock.advance(15 * SECOND);
  expect(await result).toEqual({ total: 2, missed: [SENT] });
});

test("a command is posted only after the previous POST has resolved", async () => {
  const services = createMockServices(ACKED);
  const { api, clock } = services;
  api.post.mockImplementation(
    () => new Promise((resolve) => clock.after(SECOND, () => resolve(ACKED))),
  );
  sendCommand(services, "hall", { kind: "pause" });
  sendCommand(services, "hall", { kind: "play" });

  await clock.advance(SECOND - 1);
  expect(api.post).toHaveBeenCalledTimes(1);
  await clock.advance(2 * SECOND);
  expect(api.post.mock.calls.map(([, body]) => body.kind)).toEqual(["pause", "play"]);
});
