import { DarkTheme } from "@react-navigation/native";
import { MD3DarkTheme, configureFonts } from "react-native-paper";

export const colors = {
  ground: "#000000",
  surface: "rgba(255, 255, 255, 0.06)",
  pressed: "rgba(255, 255, 255, 0.1)",
  hairline: "rgba(255, 255, 255, 0.1)",
  outline: "rgba(255, 255, 255, 0.18)",
  placeholder: "#151515",
  raised: "#1c1c1c",
  scrim: "rgba(0, 0, 0, 0.72)",
  shade: "rgba(0, 0, 0, 0.5)",
  accent: "#ffaa00",
  accentWash: "rgba(255, 170, 0, 0.16)",
  text: "#f5f5f5",
  secondary: "#aaaaaa",
  muted: "#777777",
  online: "#4cd97b",
  danger: "#ff6b6b",
  dangerWash: "rgba(255, 107, 107, 0.12)",
};

export const radii = { badge: 5, picture: 8, row: 12, artwork: 19, pill: 999 };
export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const sizes = { touch: 44, tabBar: 58, column: 680, wideColumn: 1100 };
export const motion = { quick: 200, gentle: 300 };
export const glow = { boxShadow: "0 0 22px rgba(255, 170, 0, 0.45)" };

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  serif: "CormorantGaramond_600SemiBold",
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: { ...face(fonts.semibold, 28, 36), letterSpacing: -0.4 },
  figure: { ...face(fonts.semibold, 26, 32), fontVariant: ["tabular-nums"] },
  heading: face(fonts.semibold, 18, 24),
  label: face(fonts.medium, 16, 22),
  section: face(fonts.semibold, 15, 20),
  body: face(fonts.regular, 15, 22),
  chip: face(fonts.medium, 14, 18),
  caption: face(fonts.regular, 13, 18),
  tiny: face(fonts.medium, 11, 15),
  workTitle: { ...face(fonts.serif, 32, 38), fontVariant: ["lining-nums"] },
  workName: { ...face(fonts.serif, 21, 26), fontVariant: ["lining-nums"] },
};

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.ground,
    primaryContainer: colors.accentWash,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    secondaryContainer: colors.accentWash,
    onSecondaryContainer: colors.accent,
    background: colors.ground,
    surface: colors.ground,
    surfaceVariant: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: Object.fromEntries(
      Object.keys(MD3DarkTheme.colors.elevation).map((level) => [level, colors.ground]),
    ),
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};

export const calendarTheme = {
  backgroundColor: colors.ground,
  calendarBackground: colors.ground,
  dayTextColor: colors.text,
  todayTextColor: colors.accent,
  textDisabledColor: colors.muted,
  textSectionTitleColor: colors.secondary,
  selectedDayBackgroundColor: colors.accent,
  selectedDayTextColor: colors.ground,
  dotColor: colors.accent,
  selectedDotColor: colors.ground,
  textDayFontFamily: fonts.medium,
  textDayHeaderFontFamily: fonts.regular,
};
