const HDR_TRANSFERS = ["smpte2084", "arib-std-b67"];
const WIDE_PRIMARIES = ["bt2020", "smpte431", "smpte432"];
const INTERLACED = ["tt", "bb", "tb", "bt"];
const WITH_ALPHA = /^(yuva|gbrap|ya\d|rgba|bgra|argb|abgr)/;
const HDR_REFERENCE_WHITE_NITS = 203;

const tagged = (value) => (value && value !== "unknown" && value !== "reserved" ? value : null);

/** The largest even size of this shape within the bounds, either way up. Never enlarges. */
export function fitWithin({ width, height }, { long, short }) {
  const scale = Math.min(1, long / Math.max(width, height), short / Math.min(width, height));
  const even = (side) => Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** Brings HDR and wide-gamut pictures into BT.709, by way of linear light. */
function narrowGamut(video) {
  const hdr = HDR_TRANSFERS.includes(video.color_transfer);
  if (!hdr && !WIDE_PRIMARIES.includes(video.color_primaries)) return [];
  const from = [
    `tin=${tagged(video.color_transfer) ?? "bt709"}`,
    `pin=${tagged(video.color_primaries) ?? "bt2020"}`,
    `min=${tagged(video.color_space) ?? "bt2020nc"}`,
  ].join(":");
  return [
    `zscale=${from}:t=linear:npl=${HDR_REFERENCE_WHITE_NITS}`,
    "format=gbrpf32le",
    "zscale=p=bt709",
    ...(hdr ? ["tonemap=mobius:desat=0"] : []),
    "zscale=t=bt709:m=bt709:r=tv:d=ordered",
  ];
}

/** Filters from any source to progressive, opaque, square-pixel, 8-bit BT.709 at `size`. */
export function webSafeFilters(video, size) {
  const gamut = narrowGamut(video);
  // Players take untagged HD for BT.709, where FFmpeg's scaler would take it for BT.601.
  const untaggedHd = !tagged(video.color_space) && Math.max(video.width, video.height) >= 1280;
  const matrix = gamut.length
    ? ""
    : `:in_color_matrix=${untaggedHd ? "bt709" : "auto"}:out_color_matrix=bt709:out_range=tv`;
  return [
    ...(INTERLACED.includes(video.field_order) ? ["bwdif=mode=send_frame"] : []),
    ...(WITH_ALPHA.test(video.pix_fmt) ? ["premultiply=inplace=1"] : []),
    `scale=${size.width}:${size.height}:flags=lanczos+accurate_rnd${matrix}`,
    ...gamut,
    "format=yuv420p",
    "setsar=1",
    "sidedata=delete",
  ].join(",");
}
