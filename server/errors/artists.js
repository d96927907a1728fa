export const ARTIST_ERRORS = {
  counter_taken: [409, "This counter id belongs to another account. Start a new counter."],
};
