const POLL_MS = 2000;

const app = document.querySelector("#app");
const list = document.querySelector("#mail");
const reader = document.querySelector("dialog");
const openLink = document.querySelector("#open-link");

function read(message) {
  const invitePath = /\/invite\?token=\S+/.exec(message.text)?.[0];
  openLink.hidden = !app || !invitePath;
  openLink.onclick = () => (app.src = new URL(invitePath, app.src));
  reader.querySelector("iframe").srcdoc = `${message.html}<base target="_blank">`;
  reader.showModal();
}

function rowFor(message) {
  const row = document.querySelector("#mail-row").content.cloneNode(true);
  const time = new Date(message.date).toLocaleTimeString([], { timeStyle: "short" });
  row.querySelector("strong").textContent = message.subject;
  row.querySelector("span").textContent = `${message.to} · ${time}`;
  row.querySelector("button").onclick = () => read(message);
  return row;
}

async function showMail() {
  const response = await fetch("/mail").catch(() => null);
  const messages = await response?.json();
  if (!messages || list.dataset.newest === messages[0]?.id) return;
  list.dataset.newest = messages[0]?.id;
  list.replaceChildren(...messages.map(rowFor));
}

for (const button of document.querySelectorAll("[data-copy]")) {
  button.title = "Copy";
  button.onclick = async () => {
    await navigator.clipboard.writeText(button.textContent);
    button.animate({ opacity: [1, 1, 0] }, { duration: 1200, pseudoElement: "::after" });
  };
}

showMail();
setInterval(showMail, POLL_MS);
