import Downloads from "./Downloads";

export const downloadRoutes = [{ name: "Downloads", component: Downloads, path: "downloads" }];
