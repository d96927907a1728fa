const REASONS = {
  missing: "There is no such file.",
  notVideo: "The file is not a video, or its format is not supported.",
  cutShort: "The file is cut short or damaged.",
  still: "The file is a still picture, not a video.",
  tooLong: "The video is longer than 4 hours.",
  tooLarge: "The picture is larger than 16,384 pixels a side or 8,192 × 8,192 in all.",
};

/** The file itself cannot be used, so trying again will not help. `code` says why. */
export class ImportError extends Error {
  constructor(code, options) {
    super(REASONS[code], options);
    this.name = "ImportError";
    this.code = code;
  }
}
