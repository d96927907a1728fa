import { act, fireEvent, screen } from "@testing-library/react-native";
import { HOUR, MINUTE, SECOND } from "../../../core/clock.js";
import { Refusal, sampleWork } from "../../../test/app/memoryBackend";
import { renderApp } from "../../../test/app/renderApp";

const SEOUL = { id: "1835848", name: "Seoul", lat: 37.566, lon: 126.978, tz: "Asia/Seoul" };
const HIDDEN_TOO = { includeHiddenElements: true };

async function openPiece(mediaKey) {
  const work = sampleWork({
    title: "Evening",
    type: "realtime",
    mediaKey,
    inputs: ["time", "weather"],
  });
  const app = await renderApp({ works: [work], link: "artworks/Evening" });
  await screen.findByLabelText("Time of day");
  const picture = screen.getAllByTestId(`piece-${mediaKey}`, HIDDEN_TOO).at(-1);
  fireEvent(picture, "layout", { nativeEvent: { layout: { width: 358, height: 230 } } });
  return { ...app, picture };
}

test("a sample three hours old gives way to clear and the tag", async () => {
  const { backend, clock, services } = await openPiece("long-evening");
  const observedAt = new Date(clock.now()).toISOString();
  backend.on("GET /weather", () => ({ condition: "rain", tempC: 9, windMs: 3, observedAt }));
  await act(async () => services.weather.whereabouts.followCity(SEOUL));
  await screen.findByText("Rain, 9°C");
  expect(screen.getByText("19:00")).toBeVisible();

  backend.on("GET /weather", () => {
    throw new Refusal(503, "weather_unavailable");
  });
  await act(async () => clock.jump(3 * HOUR - MINUTE));
  expect(screen.queryByText("weather unavailable")).toBeNull();
  await act(async () => clock.jump(MINUTE + 2 * SECOND));
  await screen.findByText("weather unavailable");
  expect(screen.getByText("Clear")).toBeVisible();
});

test("a screen reader moves the ruler, and the native drawing follows", async () => {
  const { services, picture } = await openPiece("long-evening");
  await act(async () => services.weather.whereabouts.followCity(SEOUL));
  const sky = () => picture.findAllByType("RNSVGLinearGradient")[0].props.gradient;
  const before = sky();

  const ruler = screen.getByRole("adjustable");
  fireEvent(ruler, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(ruler).toHaveAccessibilityValue({ text: "18:30" });
  expect(sky()).not.toEqual(before);
});

test("a piece that this release does not know shows its thumbnail", async () => {
  const { picture } = await openPiece("from-a-later-release");
  expect(picture.findAllByProps({ source: "https://oriel.test/thumb.jpg" })).not.toHaveLength(0);
  expect(picture.findAllByType("RNSVGPath")).toHaveLength(0);
});

test("location that is blocked is explained, with the way to the system's settings", async () => {
  const location = {
    permission: async () => "undetermined",
    ask: async () => "blocked",
    openSettings: jest.fn(),
  };
  await renderApp({ link: "settings/weather", parts: { location } });
  fireEvent.press(await screen.findByText("Device location"));
  await screen.findByText(/isn't allowed to use your location/);
  fireEvent.press(screen.getByText("Open system settings"));
  expect(location.openSettings).toHaveBeenCalled();
});
