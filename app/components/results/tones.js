export const REVIEW_TONES = {
  pending: "accent",
  approved: "text",
  rejected: "danger",
  live: "online",
  withdrawn: "secondary",
};

export const SETTLEMENT_TONES = {
  pending: "accent",
  processing: "accent",
  paid: "online",
  held: "danger",
};
