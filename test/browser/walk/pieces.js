const SETTINGS = () => "/settings/weather";

async function search(phone, t, name) {
  await phone.page.getByRole("radio").last().click();
  await phone.field(t("weather.city.search")).fill(name);
}

export const stops = [
  {
    name: "weather location",
    path: SETTINGS,
    ready: (phone, t) => phone.text(t("weather.location.reason")),
  },
  {
    name: "city search",
    path: SETTINGS,
    open: (phone, t) => search(phone, t, "São Paulo"),
    ready: (phone) => phone.text("São Paulo"),
  },
  {
    name: "city search without a match",
    path: SETTINGS,
    open: (phone, t) => search(phone, t, "zzqx"),
    ready: (phone, t) => phone.text(t("weather.city.none")),
  },
  {
    name: "a piece tried in a storm",
    path: ({ piece }) => `/artworks/${piece.id}`,
    open: (phone, t) => phone.radio(t("weather.conditions.storm")).click(),
    ready: (phone, t) => phone.text(t("weather.facts.wind")),
  },
];
