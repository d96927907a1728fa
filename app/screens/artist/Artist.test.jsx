import { fireEvent, screen } from "@testing-library/react-native";
import { monthsBetween } from "../../../core/months.js";
import { listOf, Refusal, sampleWork } from "../../../test/app/memoryBackend.js";
import { renderApp } from "../../../test/app/renderApp";

const months = monthsBetween("2026-04", "2027-03").map((month, index) => {
  const wall = { plays: 1000 * index, seconds: 36_000 * index };
  return { month, ...wall, screens: index, wall, phone: { plays: 0, seconds: 0 } };
});
const work = {
  artworkId: "Silk",
  artwork: sampleWork({ title: "Silk" }),
  reviewStatus: "live",
  submittedAt: "2026-04-02T12:00:00Z",
};
const statement = {
  id: "february",
  period: "2027-02",
  amountMinor: 5000,
  currency: "KWD",
  status: "paid",
  seconds: 3600,
  totalSeconds: 14_400,
  poolMinor: 20_000,
  lines: [
    {
      artworkId: "Silk",
      title: "Silk",
      month: "2027-01",
      late: true,
      seconds: 3600,
      amountMinor: 5000,
    },
  ],
  history: [{ status: "paid", at: "2027-03-05T12:00:00Z" }],
};

function answerAsArtist(backend) {
  backend.on("GET /artist/results", () => ({ months }));
  backend.on("GET /artist/works", () => listOf([{ ...work, ...months.at(-1) }]));
  backend.on("GET /artist/works/:id", () => ({ ...work, months }));
  backend.on("GET /artist/settlements/:id", () => statement);
  backend.on("GET /artist/settlements", ({ query }) =>
    query.cursor
      ? listOf([{ ...statement, id: "january", period: "2027-01" }])
      : {
          items: [statement],
          next: "older",
          totals: [{ currency: "KWD", amountMinor: 10_000, paidMinor: 10_000 }],
        },
  );
}

const openTab = (prepare) => renderApp({ access: { artist: true }, link: "artist", prepare });
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

test("the chart is read aloud by month, and leads on to a work's results and a statement", async () => {
  const { services } = await openTab(answerAsArtist);
  await press("May 2026: 1,000 plays, 1 screen, 10 h on view", "radio");
  expect(screen.getByText("Apr: 0 h")).toBeOnTheScreen();

  await press("Open web studio");
  expect(services.screen.openInBrowser).toHaveBeenCalledWith("https://oriel.test/studio");

  await press("Show more");
  expect(await screen.findByText("January 2027")).toBeOnTheScreen();

  await press(/February 2027/);
  expect(await screen.findByText("Reported late: January 2027")).toBeOnTheScreen();
  expect(screen.getByText("KWD 20.000")).toBeOnTheScreen();
  await press("Back");

  await press(/Silk/);
  expect(await screen.findByText("11,000 plays · 110 h")).toBeOnTheScreen();
});

test("a failed load offers Retry", async () => {
  const { backend } = await openTab(({ on }) =>
    on("GET /artist/results", () => Promise.reject(new Refusal(500, "internal"))),
  );
  await screen.findByText("This didn't load");
  answerAsArtist(backend);
  await press("Retry");
  expect(await screen.findByText("March 2027, so far")).toBeOnTheScreen();
});
