import { displayPage } from "../display/displayPage.js";

export function addDisplay({ app, settings }) {
  app.use("/display", displayPage(settings));
}
