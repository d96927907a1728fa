* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: dark;
  --accent: #ffaa00;
  --surface: #ffffff0f;
  --hairline: #ffffff24;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 32px 48px;
  padding: 24px 40px;
  background: #0b0b0b;
  color: #f5f5f5;
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
}
iframe {
  display: block;
  width: 100%;
  border: 0;
  background: #000;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
span,
figcaption {
  color: #aaa;
  font:
    13px/1.45 Inter,
    system-ui,
    sans-serif;
}

.phone {
  width: 406px;
  height: clamp(600px, 100vh - 48px, 880px);
  padding: 18px 0 14px;
  overflow: hidden;
  border: 8px solid #222;
  border-radius: 48px;
  background: #000;
  box-shadow: 0 0 0 1px var(--hairline);
}
.phone iframe {
  height: 100%;
}

main {
  display: grid;
  flex: 1 1 480px;
  gap: 20px;
  max-width: 880px;
}
header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
h1 {
  font:
    500 34px/1 "Cormorant Garamond",
    serif;
}
nav,
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav a,
form button {
  padding: 7px 16px;
  border: 1px solid var(--hairline);
  border-radius: 999px;
  color: inherit;
  text-decoration: none;
}
nav a:hover,
form button:hover {
  border-color: var(--accent);
  color: var(--accent);
}

.wall {
  aspect-ratio: 16 / 9;
  margin-bottom: 10px;
  border: 6px solid #222;
  border-radius: 8px;
  box-shadow: 0 0 0 1px var(--hairline);
}

.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 20px;
}
h2 {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  margin-bottom: 8px;
  font-size: 14px;
  font-weight: 600;
}
form + h2 {
  margin-top: 20px;
}
form button:active {
  background: #ffaa0029;
}
ul {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}
.row {
  display: grid;
  justify-items: start;
  width: 100%;
  padding: 6px 14px;
  border-radius: 12px;
  background: var(--surface);
}
button.row:hover {
  background: #ffffff1a;
}
#mail:empty::after {
  content: "No mail yet. Try “Forgot password” in the app.";
  color: #aaa;
}
[data-copy] {
  position: relative;
  color: var(--accent);
}
[data-copy]::after {
  content: "Copied";
  position: absolute;
  inset: 0;
  background: #1a1a1a;
  opacity: 0;
}

dialog {
  width: min(600px, 92vw);
  margin: auto;
  padding: 0;
  border: 1px solid var(--hairline);
  border-radius: 19px;
  background: #000;
}
dialog::backdrop {
  background: #000b;
}
dialog iframe {
  height: min(460px, 70vh);
}
dialog form {
  justify-content: end;
  padding: 16px;
  border-top: 1px solid var(--hairline);
}
#open-link {
  border-color: var(--accent);
  color: var(--accent);
}
