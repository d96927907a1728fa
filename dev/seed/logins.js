export const TEST_PASSWORD = "oriel-sample";

/** One test login per role and one with every flag. Seed steps find their accounts by these keys. */
export const TEST_LOGINS = {
  all: {
    email: "all@oriel.test",
    displayName: "Noor Haddad",
    access: { view: true, screens: true, artist: true },
    tiers: ["standard", "premium"],
    role: "Everything: every work, screens and an artist's results",
  },
  viewer: {
    email: "viewer@oriel.test",
    displayName: "Vera Lindqvist",
    access: { view: true, screens: false, artist: false },
    tiers: ["standard"],
    role: "Viewer: premium works are locked",
  },
  screens: {
    email: "screens@oriel.test",
    displayName: "Hotel Meridian",
    access: { view: false, screens: true, artist: false },
    tiers: ["standard", "premium"],
    role: "Screen manager: previews on the phone, full works on walls",
  },
  artist: {
    email: "artist@oriel.test",
    displayName: "Ari Moreno",
    access: { view: false, screens: false, artist: true },
    tiers: ["standard"],
    role: "Artist: own works, results and settlements",
  },
};
