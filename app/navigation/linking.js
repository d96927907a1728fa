import { createURL } from "expo-linking";
import { routesFor } from "./routes";

export const createLinking = (signedIn) => ({
  prefixes: ["oriel://", createURL("/")],
  config: {
    initialRouteName: signedIn ? "Tabs" : "SignIn",
    screens: {
      Tabs: {
        screens: {
          Discover: "",
          Playlists: "playlists",
          Screens: "screens",
          Artist: "artist",
          Settings: "settings",
        },
      },
      SignIn: "sign-in",
      ForgotPassword: "forgot-password",
      Invite: "invite",
      ...Object.fromEntries(routesFor().map(({ name, path }) => [name, path])),
    },
  },
});
