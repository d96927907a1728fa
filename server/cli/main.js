import { CommanderError } from "commander";
import { pino } from "pino";
import { openServices } from "../services.js";
import { readSettings } from "../settings.js";
import { runCommand } from "./program.js";

let services;
try {
  const { output, notice } = await runCommand(process.argv.slice(2), async () => {
    services = await openServices(readSettings(process.env), pino(process.stderr));
    return services;
  });
  if (notice) console.error(notice);
  console.log(output);
} catch (error) {
  const showedHelp = error instanceof CommanderError && error.code.startsWith("commander.help");
  if (!showedHelp) console.error(error.message.replace(/^error: /, "").replace(/\s*\n\s*/g, " "));
  process.exitCode = showedHelp ? error.exitCode : 1;
} finally {
  await services?.db.close();
}
