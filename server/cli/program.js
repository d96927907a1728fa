import { readdir } from "node:fs/promises";
import { Command } from "commander";

const COMMANDS = new URL("commands/", import.meta.url);

async function loadCommands() {
  const files = await readdir(COMMANDS);
  const modules = files
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .map((file) => import(new URL(file, COMMANDS)));
  return (await Promise.all(modules)).map((module) => module.command);
}

/**
 * Runs one of the operator's commands and returns what it prints. Each file in commands/ exports
 * `command = { name, description, define(commander), run(services, { args, options }) }`, and
 * `run` returns `{ json, text, notice? }`. A `standalone` command needs no settings or database.
 */
export async function runCommand(argv, openServices) {
  const program = new Command("npm run -s admin --")
    .description("Oriel's operator commands. They take the same settings as the server.")
    .configureOutput({ outputError: () => {} })
    .exitOverride();

  let printed;
  for (const { name, description, define, run, standalone } of await loadCommands()) {
    const command = program.command(name).description(description);
    define?.(command);
    command.option("--json", "print the result as JSON").action(async () => {
      const options = command.opts();
      const services = standalone ? null : await openServices();
      const result = await run(services, { args: command.processedArgs, options });
      const output = options.json ? JSON.stringify(result.json, null, 2) : result.text;
      printed = { ...result, output };
    });
  }

  await program.parseAsync(argv, { from: "user" });
  return printed;
}
