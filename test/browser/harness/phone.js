import { appUrl } from "./appBundle.js";

const TIMEOUT_MS = 30_000;

/**
 * The app in a phone-sized page with storage of its own, talking to `apiUrl`.
 * `session` (`{ token, user }`) starts it signed in. `prepare(page)` runs before the app loads.
 * Other options go to the browser context.
 */
export async function openPhone(browser, { apiUrl, session, path = "/", prepare, ...options }) {
  const origin = await appUrl();
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    ...options,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  await context.addInitScript(handOver, {
    origin,
    apiUrl,
    session: session && { token: session.token, user: session.user },
  });

  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    // The browser logs every refused request, and tests cause those on purpose.
    const refusal = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === "error" && !refusal) errors.push(message.text());
  });

  const named = (role) => (name) => page.getByRole(role, { name, exact: true });
  const phone = {
    page,
    context,
    errors,
    button: named("button"),
    radio: named("radio"),
    toggle: named("switch"),
    heading: named("heading"),
    field: (label) => page.getByLabel(label, { exact: true }).and(page.locator("input:visible")),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    see: (text) => phone.text(text).first().waitFor(),
    tap: (name) => phone.button(name).click(),
    tab: (name) => named("tab")(name).click(),
    open: (appPath) => page.goto(origin + appPath),
    close: () => context.close(),
    async airplaneMode(on) {
      // An installed app carries its own code, so that alone stays within reach.
      await context.unroute(`${origin}/**`, fromInstalledApp);
      if (on) {
        await context.route(`${origin}/**`, fromInstalledApp);
        // A page served by a route needs this to call loopback. It also denies all other permissions.
        await context.grantPermissions(["local-network-access"]);
      }
      await context.setOffline(on);
    },
  };
  await prepare?.(page);
  await phone.open(path);
  return phone;
}

async function fromInstalledApp(route) {
  const response = await fetch(route.request().url(), {
    headers: { accept: route.request().headers().accept ?? "*/*" },
  });
  await route.fulfill({
    contentType: response.headers.get("content-type"),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

function handOver({ origin, apiUrl, session }) {
  if (location.origin !== origin) return;
  globalThis.ORIEL_API_URL = apiUrl;
  if (!session || localStorage.getItem("handedOver")) return;
  localStorage.setItem("handedOver", "yes");
  localStorage.setItem("oriel.token", session.token);
  localStorage.setItem(
    "oriel.session",
    JSON.stringify({ version: 1, state: { user: session.user } }),
  );
}
