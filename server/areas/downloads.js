export { addRenewalRoutes as addDownloads } from "../renewal/routes.js";
