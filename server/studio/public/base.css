:root {
  color-scheme: dark;
  --ground: #000;
  --surface: #0f0f0f;
  --pressed: #1a1a1a;
  --hairline: #2e2e2e;
  --outline: #666;
  --accent: #ffaa00;
  --accent-wash: #291b00;
  --text: #f5f5f5;
  --secondary: #aaa;
  --good: #4cd97b;
  --danger: #ff6b6b;
  --serif: "Cormorant Garamond", serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 1120px;
  margin: auto;
  padding: 0 clamp(16px, 4vw, 40px) 72px;
  background: var(--ground);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  font-size: clamp(1.6rem, 4vw, 2.1rem);
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

h2 {
  font-size: 1.05rem;
  font-weight: 600;
}

.title {
  font-family: var(--serif);
  font-size: 1.6rem;
  font-weight: 500;
  font-variant-numeric: lining-nums;
  letter-spacing: 0;
  line-height: 1.15;
}

h1.title {
  font-size: clamp(2.1rem, 6vw, 3rem);
}

.quiet {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px clamp(0px, 6vw - 20px, 32px);
  margin-bottom: clamp(24px, 5vw, 48px);
  padding: 16px 0;
  border-bottom: 1px solid var(--hairline);
}

.brand {
  display: flex;
  align-items: center;
  min-height: 44px;
  margin-left: -12px;
}

.masthead form {
  margin-right: -14px;
}

.masthead nav {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 4px;
}

.masthead .button {
  padding-inline: 14px;
  border-color: transparent;
  color: var(--secondary);
  font-size: 0.875rem;
}

.masthead .button[aria-current] {
  border-color: var(--accent);
  background: var(--accent-wash);
  color: var(--accent);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 28px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  align-items: start;
  gap: 24px 48px;
}

.summary {
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}

.stack.tight {
  gap: 6px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 24px;
  border: 1px solid var(--hairline);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.94rem;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
  transition: 200ms;
}

.button:hover {
  background: var(--pressed);
}

.button:is(:active, :disabled) {
  opacity: 0.6;
}

.button.main {
  border-color: var(--accent);
  background: var(--accent);
  box-shadow: 0 0 24px #ffaa0033;
  color: var(--ground);
}

.button.danger {
  color: var(--danger);
}

.card {
  padding: clamp(16px, 3vw, 24px);
  border-radius: 12px;
  background: var(--surface);
}

.empty {
  justify-items: center;
  padding-block: 72px;
  text-align: center;
}

.empty p {
  max-width: 44ch;
}

.badge {
  display: inline-block;
  flex: none;
  padding: 2px 8px;
  border: 1px solid var(--hairline);
  border-radius: 5px;
  color: var(--tone, var(--secondary));
  font-size: 0.8rem;
  white-space: nowrap;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone, var(--secondary)) 12%, var(--ground));
  color: var(--tone, var(--text));
  font-size: 0.94rem;
}

main > .notice {
  margin-bottom: 24px;
}

.prose {
  color: var(--text);
  white-space: pre-line;
}

:is(.converting, .pending, .processing) {
  --tone: var(--accent);
}

:is(.live, .paid, .done) {
  --tone: var(--good);
}

:is(.failed, .rejected, .held) {
  --tone: var(--danger);
}

.approved {
  --tone: var(--text);
}

@media screen and (max-width: 760px) {
  .masthead nav {
    flex-basis: 100%;
    order: 1;
  }

  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (prefers-reduced-motion) {
  * {
    transition: none !important;
  }
}

:lang(ko) {
  word-break: keep-all;
}
