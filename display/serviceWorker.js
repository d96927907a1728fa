/* global PRECACHE */
import { clientsClaim } from "workbox-core";
import { precacheAndRoute } from "workbox-precaching";

// Keeps the page itself, so that a wall starts with no server. Works are kept by storage/.
precacheAndRoute(PRECACHE, {
  ignoreURLParametersMatching: [/./],
  // The address as people type it has no final slash.
  urlManipulation: ({ url }) => [new URL(`${url.pathname}/index.html`, url)],
});
clientsClaim();
self.skipWaiting();
