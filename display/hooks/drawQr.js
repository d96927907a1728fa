import { create } from "qrcode";

/** The dark modules of a QR code as one SVG path, on a grid `size` modules wide. */
export function drawQr(text) {
  const { size, data } = create(text, { errorCorrectionLevel: "M" }).modules;
  const square = (index) => `M${index % size} ${Math.floor(index / size)}h1v1h-1z`;
  return { size, path: data.reduce((path, dark, index) => path + (dark ? square(index) : ""), "") };
}
