import { AxiosError } from "axios";
import { isLicensed, playsOnPhone } from "../../core/access.js";
import { DAY } from "../../core/clock.js";

export class Refusal extends Error {
  constructor(status, code, details) {
    super(code);
    this.status = status;
    this.body = { error: { code, message: code, ...details } };
  }
}

export const listOf = (items) => ({ items, next: null });

export function sampleWork(fields) {
  return {
    id: fields.title,
    artistName: "Studio Mul",
    description: "Silk in slow water.",
    sourceLang: "en",
    type: "video",
    durationSec: 24,
    durationMs: 24_000,
    width: 1280,
    height: 720,
    thumbUrl: "https://oriel.test/thumb.jpg",
    mediaKey: "key",
    inputs: [],
    accessTier: "standard",
    reviewStatus: "live",
    downloadBytes: 1_000_000,
    ...fields,
  };
}

/**
 * The API in memory, as an axios adapter: one account with any mix of `access` flags.
 * `on("GET /players/:id", ({ params, query, body }) => …)` adds or replaces a route; throw a
 * Refusal from it to script a failure, or set `reachable` to false.
 */
export function createMemoryBackend({ clock, access, works = [] }) {
  const flags = { view: true, screens: false, artist: false, ...access };
  const user = {
    id: "mina",
    email: "mina@example.com",
    displayName: "Mina",
    locale: "en",
    access: flags,
    tiers: ["standard"],
    viewingAccessUntil: new Date(clock.now() + 365 * DAY).toISOString(),
    artistId: flags.artist ? "studio-mul" : null,
    studioUrl: "https://oriel.test/studio",
  };
  const routes = [];
  const backend = { user, playlists: [], requests: [], reachable: true, on, adapter };

  function on(route, answer) {
    routes.unshift({
      pattern: new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`),
      answer,
    });
  }

  async function adapter(config) {
    if (!backend.reachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      line,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    const respond = (status, data) => ({
      status,
      data,
      config,
      headers: { "x-server-time": String(clock.now()) },
    });
    backend.requests.push(request);
    try {
      const route = routes.find(({ pattern }) => pattern.test(line));
      if (!route) throw new Refusal(404, "not_found");
      return respond(
        200,
        await route.answer({ ...request, params: route.pattern.exec(line).groups }),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        respond(error.status, error.body),
      );
    }
  }

  function find(records, id) {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new Refusal(404, "not_found");
    return record;
  }
  const catalogue = () => works.map((work) => ({ ...work, licensed: isLicensed(user, work) }));

  on("GET /health", () => ({}));
  on("POST /auth/login", () => ({ token: "token", user }));
  on("POST /auth/invite/accept", () => ({ token: "token", user }));
  on("POST /auth/logout", () => ({}));
  on("GET /me", () => ({ ...user }));
  on("PATCH /me", ({ body }) => ({ ...Object.assign(user, body) }));
  on("GET /artworks", ({ query: { type, q = "" } }) =>
    listOf(catalogue().filter((work) => (!type || work.type === type) && work.title.includes(q))),
  );
  on("GET /artworks/:id", ({ params }) => find(catalogue(), params.id));
  on("GET /artworks/:id/media", ({ params }) => {
    const kind = playsOnPhone(user, find(catalogue(), params.id), clock.now()) ? "full" : "preview";
    return {
      kind,
      url: `https://oriel.test/${kind}.mp4`,
      expiresAt: new Date(clock.now() + DAY).toISOString(),
    };
  });
  on("GET /artist/results", () => ({ months: [] }));
  on("GET /playlists", () => listOf([...backend.playlists]));
  on("GET /playlists/:id", ({ params }) => find(backend.playlists, params.id));
  on("POST /playlists", ({ body: { name } }) => {
    backend.playlists.push({
      id: name,
      name,
      items: [],
      covers: [],
      itemCount: 0,
      playableCount: 0,
      stayMinutes: null,
    });
    return backend.playlists.at(-1);
  });
  for (const path of ["players", "groups", "schedules", "artist/works", "artist/settlements"])
    on(`GET /${path}`, () => listOf([]));
  return backend;
}
