import { screen } from "@testing-library/react-native";
import { renderApp } from "../test/app/renderApp";

test("opens on Discover", async () => {
  await renderApp();
  expect(screen.getByRole("heading", { name: "Discover" })).toBeOnTheScreen();
});
