import { addResultRoutes } from "../results/routes.js";
import { addSettlementRoutes } from "../settlements/routes.js";
import { addStudio } from "../studio/routes.js";

export async function addArtists(server) {
  addResultRoutes(server);
  addSettlementRoutes(server);
  await addStudio(server);
}
