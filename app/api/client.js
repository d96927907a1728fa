import { create, isCancel } from "axios";
import { SECOND } from "../../core/clock.js";

const SLOW_CALL_MS = 15 * SECOND;
// A proxy answers with these while the server behind it is away.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed call. `code` is the API's own, or "unreachable", "slow" or "unexpected". */
export class ApiError extends Error {
  constructor({ code, message = code, ...details }, response) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = response?.status;
    this.retryAfterSec = Number(response?.headers["retry-after"]) || undefined;
  }
}

function toApiError({ response, code }, hasTimedOut) {
  if (response?.data?.error?.code) return new ApiError(response.data.error, response);
  if (code === "ETIMEDOUT" || (!response && hasTimedOut)) return new ApiError({ code: "slow" });
  const away = !response || GATEWAY_STATUSES.includes(response.status);
  return new ApiError({ code: away ? "unreachable" : "unexpected" });
}

/** An axios instance whose calls resolve to the answer's body and reject with an ApiError. */
export function createApiClient({
  apiUrl,
  adapter,
  clock,
  getToken,
  onAnswer,
  onTimeout,
  onUnreachable,
  onRefusedToken,
}) {
  const api = create({
    baseURL: apiUrl,
    timeout: SLOW_CALL_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });

  api.interceptors.request.use(
    (request) => {
      request.sentAt = clock.elapsed();
      request.sentToken = getToken();
      if (request.sentToken) request.headers.Authorization = `Bearer ${request.sentToken}`;
      return request;
    },
    null,
    { synchronous: true },
  );

  // Only our own server sends its time, which tells it from a hotel's sign-in page.
  function heardFromServer(response) {
    const serverTime = Number(response?.headers["x-server-time"]);
    if (serverTime) onAnswer(serverTime);
    return Boolean(serverTime);
  }

  function fail(error) {
    if (error.code === "unreachable") onUnreachable();
    if (error.code === "slow") onTimeout();
    throw error;
  }

  api.interceptors.response.use(
    (response) => (heardFromServer(response) ? response.data : fail(toApiError({}))),
    (failure) => {
      if (isCancel(failure)) throw failure;
      // Android reports an expired call timeout as a generic network error.
      const { sentAt, timeout } = failure.config;
      const error = toApiError(failure, clock.elapsed() - sentAt >= timeout);
      if (heardFromServer(failure.response) && error.status === 401)
        onRefusedToken(failure.config.sentToken);
      fail(error);
    },
  );
  return api;
}
