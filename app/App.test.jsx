import { act, fireEvent, screen } from "@testing-library/react-native";
import { Refusal, sampleWork } from "../test/app/memoryBackend";
import { renderApp } from "../test/app/renderApp";

const works = [
  sampleWork({ title: "Silk" }),
  sampleWork({ title: "Gold", accessTier: "premium" }),
  sampleWork({ title: "Patio", type: "realtime", mediaKey: "patio", inputs: ["time"] }),
];

const tap = async (name) => fireEvent.press(await screen.findByText(name));
const tapIcon = async (name) => fireEvent.press(await screen.findByLabelText(name));
const heading = (name) => screen.findByRole("heading", { name });

const BOTH = [true, false];
const MIXES = BOTH.flatMap((view) =>
  BOTH.flatMap((screens) => BOTH.map((artist) => ({ view, screens, artist }))),
);

test.each(MIXES)(
  "view $view, screens $screens, artist $artist: every tab and action offered works",
  async (access) => {
    const { services } = await renderApp({ access, works: works.slice(0, 1) });
    const collects = access.view || access.screens;
    const tabs = {
      Playlists: collects,
      Screens: access.screens,
      Artist: access.artist,
      Settings: true,
      Discover: true,
    };

    for (const [name, offered] of Object.entries(tabs)) {
      const tab = screen.queryByLabelText(name);
      expect(Boolean(tab)).toBe(offered);
      if (!offered) continue;
      fireEvent.press(tab);
      expect(await screen.findAllByRole("heading", { name })).not.toHaveLength(0);
    }

    await tap(/Silk/);
    await screen.findByText("Play full screen");
    expect(Boolean(screen.queryByText("Add to playlist"))).toBe(collects);
    expect(Boolean(screen.queryByText("Send to screen"))).toBe(access.screens);
    expect(Boolean(screen.queryByText(/^Not in your viewing access/))).toBe(!access.view);
    expect(services.crashes.report).not.toHaveBeenCalled();
  },
);

test("signing in leads to Discover, and a 401 leads back", async () => {
  const { backend, services } = await renderApp({ signedIn: false, works });
  await tap("Forgot password");
  await screen.findByText("Send link");
  await tapIcon("Back");
  fireEvent.changeText(screen.getByLabelText("Email"), "mina@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), "a quiet window");
  await tap("Sign in");
  expect(await screen.findByText("Silk")).toBeOnTheScreen();

  backend.on("GET /me", () => {
    throw new Refusal(401, "unauthorized");
  });
  await act(services.session.refresh);
  expect(await screen.findByText("Accounts are by invitation")).toBeOnTheScreen();
});

test("an oriel:// invitation opens the app at choosing a password", async () => {
  const prepare = (backend) =>
    backend.on("POST /auth/invite/check", () => ({ email: "mina@example.com", purpose: "invite" }));
  const { backend } = await renderApp({ signedIn: false, link: "invite?token=abc", prepare });
  fireEvent.changeText(await screen.findByLabelText("New password"), "a quiet window");
  await tap("Set password");
  await heading("Discover");
  expect(backend.requests.find(({ line }) => line.endsWith("/accept")).body).toEqual({
    token: "abc",
    password: "a quiet window",
  });
});

test("the player gets the full file, or only the preview of a locked work", async () => {
  await renderApp({ works });
  for (const [title, file] of [
    [/Silk/, "full.mp4"],
    [/Gold/, "preview.mp4"],
  ]) {
    await tap(title);
    await tap("Play full screen");
    await screen.findByLabelText("Fit: Contain");
    expect((await screen.findByTestId("video")).props.player.source).toBe(
      `https://oriel.test/${file}`,
    );
    await tapIcon("Close");
    await tapIcon("Back");
  }
});

test("a playlist shows its works and its menu", async () => {
  const items = works.map((artwork) => ({ artworkId: artwork.id, artwork }));
  const lobby = { id: "lobby", name: "Lobby", items, covers: works, itemCount: 3, stayMinutes: 5 };
  await renderApp({
    works,
    link: "playlists",
    prepare: (backend) => backend.playlists.push(lobby),
  });
  await tap(/Lobby/);
  expect(await screen.findByText("5 min each")).toBeOnTheScreen();
  await tapIcon("Options for Gold");
  expect(await screen.findByText("Move up")).toBeOnTheScreen();
});

test("each page of Settings opens", async () => {
  await renderApp({ link: "settings" });
  for (const name of [
    "Language",
    "Privacy notice",
    "Credits and licences",
    "Change password",
    "Delete account",
  ]) {
    await tap(name);
    expect(await heading(name)).toBeOnTheScreen();
    await tapIcon("Back");
  }
});
