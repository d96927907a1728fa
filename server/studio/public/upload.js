// Sends the form in the background, to show progress and to keep the text and the chosen file
// when it is refused. Without this script the form still posts.
const form = document.querySelector("form[data-upload]");
const drop = form.querySelector(".drop");
const picker = form.elements.file;
const sending = form.querySelector("[data-sending]");

const number = (value, options) => value.toLocaleString(document.documentElement.lang, options);
const warnBeforeLeaving = (event) => event.preventDefault();

function size(bytes) {
  const [unit, scale] = bytes < 1e9 ? ["megabyte", 1e6] : ["gigabyte", 1e9];
  return number(bytes / scale, { style: "unit", unit, maximumSignificantDigits: 3 });
}

function showErrors(errors) {
  for (const place of form.querySelectorAll("[data-error]")) {
    const name = place.dataset.error;
    place.textContent = errors[name] ?? "";
    form.elements[name].setAttribute("aria-invalid", name in errors);
  }
  form.querySelector("[aria-invalid=true]")?.focus();
}

function checkFile() {
  const tooLarge = picker.files[0]?.size > Number(drop.dataset.maxBytes);
  showErrors(tooLarge ? { file: drop.dataset.tooLarge } : {});
  return !tooLarge;
}

function showProgress(share) {
  sending.querySelector("progress").value = share;
  sending.querySelector("[data-percent]").textContent = number(share, { style: "percent" });
}

function setBusy(busy) {
  sending.hidden = !busy;
  if (busy) sending.scrollIntoView({ block: "nearest" });
  for (const control of form.elements) control.disabled = busy && !sending.contains(control);
  window.onbeforeunload = busy ? warnBeforeLeaving : null;
}

function send() {
  // fetch() reports no upload progress.
  const request = new XMLHttpRequest();
  request.open("POST", form.action);
  request.setRequestHeader("Accept", "application/json");
  request.responseType = "json";
  request.upload.onprogress = ({ loaded, total }) => showProgress(loaded / total);
  request.onloadend = () => {
    setBusy(false);
    if (request.response?.location) return location.assign(request.response.location);
    const file = request.status === 413 ? drop.dataset.tooLarge : drop.dataset.interrupted;
    const errors = request.response?.errors ?? { file };
    showErrors(errors.form ? { file: errors.form } : errors);
  };
  sending.querySelector("button").onclick = () => request.abort();
  request.send(new FormData(form));
  showProgress(0);
  setBusy(true);
}

const invitation = drop.querySelector("strong").textContent;

picker.addEventListener("change", () => {
  const [file] = picker.files;
  drop.querySelector("strong").textContent = file
    ? `${file.name} · ${size(file.size)}`
    : invitation;
  if (file && checkFile()) form.elements.title.value ||= file.name.replace(/\.\w+$/, "");
});

for (const type of ["dragenter", "dragleave", "drop"]) {
  picker.addEventListener(type, () => drop.classList.toggle("dragging", type === "dragenter"));
}

form.addEventListener("submit", (event) => {
  event.preventDefault();
  if (checkFile()) send();
});
