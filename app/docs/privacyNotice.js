/** The notice's parts in order. Their words are `privacy.parts` in each language. */
export const PRIVACY_PARTS = [
  { name: "contact", icon: "mail-outline" },
  { name: "location", icon: "location-outline" },
  { name: "content", icon: "albums-outline" },
  { name: "identifiers", icon: "finger-print-outline" },
  { name: "usage", icon: "stats-chart-outline" },
  { name: "crashes", icon: "bandage-outline" },
  { name: "camera", icon: "qr-code-outline" },
  { name: "choices", icon: "hand-left-outline" },
];
