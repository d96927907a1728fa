import { startCrashReports } from "./crashes";
import { files } from "./files";
import { location } from "./location";
import { network } from "./network";
import { screen } from "./screen";
import { tokens } from "./tokens";

export function createParts({ sentryDsn }) {
  return { tokens, network, screen, files, location, crashes: startCrashReports(sentryDsn) };
}
