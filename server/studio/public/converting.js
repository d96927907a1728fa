// Moves each conversion's progress bar, and shows the outcome unless text is being edited.
const POLL_MS = 1000;

let edited = false;
document.addEventListener("input", () => (edited = true));

async function refresh() {
  const converting = await (await fetch("/studio/progress")).json();
  const bars = [...document.querySelectorAll("progress[data-upload-id]")];
  for (const bar of bars) bar.value = converting[bar.dataset.uploadId] ?? 1;
  if (edited || bars.every((bar) => bar.dataset.uploadId in converting)) return;
  clearInterval(polling);
  location.reload();
}

// A server that does not answer is restarting, and the conversion will carry on.
const polling = setInterval(() => document.hidden || refresh().catch(() => {}), POLL_MS);
