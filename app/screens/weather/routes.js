import WeatherLocation from "./WeatherLocation";

export const weatherRoutes = [
  { name: "WeatherLocation", component: WeatherLocation, path: "settings/weather" },
];
