import assert from "node:assert/strict";
import { after, test } from "node:test";
import { z } from "zod";
import { registerDevice } from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { everyRoute } from "../../test/server/routeTable.js";
import { makeVenues } from "../../test/server/venues.js";
import { startSession } from "../accounts/sessions.js";

const weather = { read: async () => ({ tempC: 9, windMs: 3, condition: "fog" }) };
const t = await startTestServer({ weather });
after(() => t.close());

const [ann, bob] = await makeVenues(t, 2);
const tokenWith = async (...access) => (await t.make.account({ access })).token;
const ACCOUNT_TOKENS = {
  "no flag": await tokenWith(),
  view: await tokenWith("view"),
  screens: await tokenWith("screens"),
  artist: await tokenWith("artist"),
};
const TOKENS = {
  "no token": undefined,
  "made-up token": "made-up",
  "unpaired device": (await registerDevice(t)).token,
  device: ann.wall.device.token,
  ...ACCOUNT_TOKENS,
};

const OPEN_PAGES = [
  "GET /",
  "GET /invite",
  "GET /favicon.ico",
  "GET /fonts/fonts.css",
  "GET /studio/logo.png",
];

const send = (token, { method, url, body }) => t.as(token).request(method, url, body);
const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

test("the table knows every route that the server has", () => {
  const served = t.server.app.router.stack
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => nameOf({ ...route, method })),
    );
  const known = [...everyRoute(ann).map(({ route }) => route), ...OPEN_PAGES];
  assert.deepEqual(served.sort(), known.sort());
});

for (const [caller, token] of Object.entries(TOKENS)) {
  test(`every route that is not for "${caller}" refuses it`, async () => {
    for (const call of everyRoute(ann).filter(({ callers }) => !callers.includes(caller))) {
      // An account must never hear 401 from the app's routes, which would sign it out.
      const lacksFlag = caller in ACCOUNT_TOKENS && call.callers.some((c) => c in ACCOUNT_TOKENS);
      const expected = lacksFlag ? "403 missing_access" : "401 unauthorized";
      assert.equal(outcome(await send(token, call)), expected, call.route);
    }
  });
}

test("another account's id, in a path, query or body, is answered as one that never existed", async () => {
  const own = everyRoute(bob);
  let tried = 0;
  for (const [kind, theirs] of Object.entries(ann.ids)) {
    for (const call of own.filter((each) => JSON.stringify(each).includes(bob.ids[kind]))) {
      async function answerFor(id) {
        const swapped = JSON.parse(JSON.stringify(call).replaceAll(bob.ids[kind], id));
        const { status, body } = await send(bob.account.token, swapped);
        return { status, body: JSON.parse(JSON.stringify(body).replaceAll(id, "the id")) };
      }
      const answer = await answerFor(theirs);
      const label = `${call.route} with another's ${kind}`;
      assert.deepEqual(answer, await answerFor(crypto.randomUUID()), label);
      assert.ok([400, 404].includes(answer.status) || answer.body.items?.length === 0, label);
      tried += 1;
    }
  }
  assert.ok(tried > 40);
});

test("each route serves its owner what its schema says, and nothing of another account's", async () => {
  const foreign = new RegExp(
    [bob.account.id, bob.account.email, ...Object.values(bob.ids)].join("|"),
  );
  for (const call of everyRoute(ann)) {
    const forAccounts = call.callers.some((caller) => caller in ACCOUNT_TOKENS);
    const token = forAccounts
      ? await startSession(t.db, ann.account.id, t.clock.now())
      : TOKENS.device;
    const answer = await send(token, call);
    assert.ok(answer.status < 300, `${call.route}: ${outcome(answer)}`);
    assert.doesNotMatch(JSON.stringify(answer.body), foreign, call.route);

    const { response } = t.server.routes.find((route) => nameOf(route) === call.route);
    const { error } = (response ?? z.string("JSON needs a `response` schema")).safeParse(
      answer.body,
    );
    assert.ok(!error, `${call.route}: ${error && z.prettifyError(error)}`);
  }
});

test("the OpenAPI description has every route, with the rules that requests are checked by", async () => {
  const { paths } = (await t.api.get("/openapi.json")).body;
  assert.equal(Object.values(paths).flatMap(Object.keys).length, t.server.routes.length);

  const { requestBody, responses } = paths["/playlists"].post;
  assert.equal(requestBody.content["application/json"].schema.properties.name.maxLength, 60);
  assert.deepEqual(Object.keys(responses), ["201", "400", "401", "403", "409", "413"]);
});
