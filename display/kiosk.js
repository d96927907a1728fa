import { HOUR } from "../core/clock.js";

// Each of these is a favour that a browser may refuse, and the wall plays on without it.
const shrug = () => {};

export function keepAwake() {
  const request = () => document.hidden || navigator.wakeLock?.request("screen").catch(shrug);
  document.addEventListener("visibilitychange", request);
  request();
}

/** Browsers hide their own bars only in answer to a person: a click, or OK on a TV's remote. */
export function offerFullScreen() {
  const request = () => document.documentElement.requestFullscreen?.().catch(shrug);
  addEventListener("click", request);
  addEventListener("keydown", ({ key }) => key === "Enter" && request());
}

/** Stores the page for starts with no server, and moves to a new release once it is stored whole. */
export async function keepPageStored(clock) {
  const { serviceWorker, storage } = navigator;
  let release = serviceWorker.controller;
  serviceWorker.addEventListener("controllerchange", () => {
    if (release) location.reload();
    release = serviceWorker.controller;
  });

  const refresh = () =>
    serviceWorker
      .register("/display/serviceWorker.js", { scope: "/display" })
      .then((registration) => registration.update())
      .catch(shrug);
  clock.every(HOUR, refresh);
  await refresh();
  await storage.persist();
}
