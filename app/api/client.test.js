import { AxiosError } from "axios";
import { createApiClient } from "./client";

function clientThat(adapter) {
  const heard = { onAnswer: jest.fn(), onUnreachable: jest.fn(), onRefusedToken: jest.fn() };
  return {
    api: createApiClient({
      apiUrl: "https://oriel.test",
      adapter,
      getToken: () => "token",
      ...heard,
    }),
    ...heard,
  };
}

test("a call that takes over 15 seconds is slow, and neither signs out nor goes offline", async () => {
  const adapter = jest.fn((config) =>
    Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT, config)),
  );
  const { api, onUnreachable, onRefusedToken } = clientThat(adapter);
  await expect(api.get("/me")).rejects.toMatchObject({ code: "slow" });
  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  expect(onUnreachable).not.toHaveBeenCalled();
  expect(onRefusedToken).not.toHaveBeenCalled();
});

test("a sign-in page that answers in the server's place means offline", async () => {
  const { api, onUnreachable } = clientThat(async (config) => ({
    status: 200,
    headers: {},
    data: "<html>",
    config,
  }));
  await expect(api.get("/me")).rejects.toMatchObject({ code: "unreachable" });
  expect(onUnreachable).toHaveBeenCalled();
});
