import { relative } from "node:path";
import { formatTable } from "../../server/cli/table.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../seed/logins.js";

const indent = (text) => text.replace(/^/gm, "  ");

/** Says where everything is. `places` are `[name, address]` rows to put before the server's own. */
export function printSummary({ url, seeded, settingsFile }, places) {
  const settings = relative(process.cwd(), settingsFile);
  const [first, ...rest] = [
    ...places,
    ["Display", `${url}/display`],
    ["Studio", `${url}/studio`],
    ["API", url],
    ["Commands", `node --env-file=${settings} server/cli/main.js --help`],
  ];
  console.log(`\nOriel is ready.\n\n${indent(formatTable(first, rest))}\n`);

  const logins = Object.values(TEST_LOGINS).map(({ email, role }) => [email, TEST_PASSWORD, role]);
  console.log(
    indent(
      seeded
        ? formatTable(["Test login", "Password", ""], logins)
        : "This database has records of its own, so it got no sample data and no test logins.",
    ),
  );
  console.log("\nCtrl-C stops everything.");
}
