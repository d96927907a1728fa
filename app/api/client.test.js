import { AxiosError } from "axios";
import { createTestClock } from "../../test/clock.js";
import { createApiClient } from "./client";

function createClient(adapter, clock = createTestClock()) {
  const callbacks = {
    onAnswer: jest.fn(),
    onTimeout: jest.fn(),
    onUnreachable: jest.fn(),
    onRefusedToken: jest.fn(),
  };
  const options = { apiUrl: "https://oriel.test", adapter, clock, getToken: () => "token" };
  return { api: createApiClient({ ...options, ...callbacks }), ...callbacks };
}

test("a call that takes over 15 seconds is slow, and neither signs out nor goes offline", async () => {
  const adapter = jest.fn((config) =>
    Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT, config)),
  );
  const { api, onUnreachable, onRefusedToken } = createClient(adapter);
  await expect(api.get("/me")).rejects.toMatchObject({ code: "slow" });
  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  expect(onUnreachable).not.toHaveBeenCalled();
  expect(onRefusedToken).not.toHaveBeenCalled();
});

test("a sign-in page that answers in the server's place means offline", async () => {
  const { api, onUnreachable } = createClient(async (config) => ({
    status: 200,
    headers: {},
    data: "<html>",
    config,
  }));
  await expect(api.get("/me")).rejects.toMatchObject({ code: "unreachable" });
  expect(onUnreachable).toHaveBeenCalled();
});

test("a network error after the full timeout is classified as slow", async () => {
  const clock = createTestClock();
  async function failAfterTimeout(config) {
    await clock.advance(config.timeout);
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
  const { api } = createClient(failAfterTimeout, clock);
  await expect(api.get("/me")).rejects.toMatchObject({ code: "slow" });
});
