import { SECOND } from "../../core/clock.js";

const TIMEOUT_MS = 15 * SECOND;

/** The few HTTP calls that a screen makes. A refusal rejects with its `status`. */
export function createApi({ serverUrl, clock, memory }) {
  async function call(path, body) {
    const timeout = new AbortController();
    const cancelTimeout = clock.after(TIMEOUT_MS, () => timeout.abort());
    const token = memory.get("identity")?.token;
    try {
      const response = await fetch(serverUrl + path, {
        method: body ? "POST" : "GET",
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { "Content-Type": "application/json" }),
        },
        body: body && JSON.stringify(body),
        signal: timeout.signal,
      });
      const { ok, status } = response;
      const text = await response.text();
      if (!ok) throw Object.assign(new Error(`${path} answered ${status}`), { status });
      return text && JSON.parse(text);
    } finally {
      cancelTimeout();
    }
  }

  return {
    register: (device) => call("/devices", device),
    mediaLink: (artworkId) => call(`/artworks/${artworkId}/media?kind=full&rendition=wall`),
    weather: (cityId) => call(`/weather?city=${encodeURIComponent(cityId)}`),
    reportPlays: (report) => call("/plays", report),
  };
}
