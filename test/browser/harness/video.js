/** Waits until a video on the page is playing and has reached `seconds`. */
export function playsPast(page, seconds) {
  return page.waitForFunction(
    (least) =>
      [...document.querySelectorAll("video")].some(
        (video) => !video.paused && !video.seeking && video.currentTime > least,
      ),
    seconds,
  );
}
