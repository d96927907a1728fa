const github = (path) => `https://github.com/${path}`;
const mit = (name, path) => ({ name, licence: "MIT", url: github(path) });

export const CREDITS = {
  data: [{ name: "GeoNames", licence: "CC BY 4.0", url: "https://www.geonames.org" }],
  type: [
    { name: "Inter · Rasmus Andersson", licence: "SIL OFL 1.1", url: github("rsms/inter") },
    {
      name: "Cormorant Garamond · Christian Thalmann",
      licence: "SIL OFL 1.1",
      url: github("CatharsisFonts/Cormorant"),
    },
    mit("Ionicons", "ionic-team/ionicons"),
  ],
  software: [
    mit("React Native", "facebook/react-native"),
    mit("Expo", "expo/expo"),
    mit("React Navigation", "react-navigation/react-navigation"),
    mit("Reanimated, Gesture Handler, Screens, SVG", "software-mansion"),
    mit("React Native Paper, Slider", "callstack"),
    mit("React Native Calendars", "wix/react-native-calendars"),
    mit("React Native Sortables", "MatiPl01/react-native-sortables"),
    mit("React Native Toast Message", "calintamas/react-native-toast-message"),
    mit("Async Storage", "react-native-async-storage/async-storage"),
    mit("FlashList", "Shopify/flash-list"),
    mit("TanStack Query", "TanStack/query"),
    mit("React Hook Form", "react-hook-form/react-hook-form"),
    mit("Zustand", "pmndrs/zustand"),
    mit("Zod", "colinhacks/zod"),
    mit("Axios", "axios/axios"),
    mit("i18next", "i18next/i18next"),
    mit("date-fns", "date-fns/date-fns"),
    mit("Sentry", "getsentry/sentry-react-native"),
    { name: "SunCalc", licence: "BSD 2-Clause", url: github("mourner/suncalc") },
    { name: "intl-pluralrules", licence: "ISC", url: github("eemeli/intl-pluralrules") },
  ],
};
