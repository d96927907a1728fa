import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../test/server/harness.js";

const server = await startTestServer();
after(() => server.close());

test("a city's country is named in the requested language", async () => {
  const account = await server.make.account();
  const { body } = await account.api.get("/cities?q=seoul&language=de");
  assert.equal(body.items[0].countryName, "Südkorea");
});
