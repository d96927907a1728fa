import { createCanvas, loadImage } from "@napi-rs/canvas";

/** A picture's brightness from 0 to 255, as rows of pixels. */
export async function brightnessOf(picture) {
  const image = await loadImage(picture);
  const { width, height } = image;
  const pen = createCanvas(width, height).getContext("2d");
  pen.drawImage(image, 0, 0);
  const { data } = pen.getImageData(0, 0, width, height);
  const at = (index) => (data[4 * index] + data[4 * index + 1] + data[4 * index + 2]) / 3;
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => at(y * width + x)),
  );
}

/** The mean brightness of each frame that the browser composes while `action` runs. */
export async function brightnessWhile(page, action) {
  const session = await page.context().newCDPSession(page);
  const frames = [];
  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    frames.push(Buffer.from(data, "base64"));
    session.send("Page.screencastFrameAck", { sessionId }).catch(() => {});
  });
  await session.send("Page.startScreencast", { format: "png", maxWidth: 32, maxHeight: 18 });
  await action();
  await session.detach();

  const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
  return Promise.all(frames.map(async (frame) => mean((await brightnessOf(frame)).flat())));
}
