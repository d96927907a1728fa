.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field :is(input, select, textarea) {
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field select {
  padding-right: 40px;
  appearance: none;
  background: var(--surface) url("chevron.svg") right 14px center no-repeat;
  text-overflow: ellipsis;
}

.field textarea {
  resize: vertical;
}

.field :is(input, select, textarea):focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

.field [aria-invalid="true"] {
  border-color: var(--danger);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

:is(.error, .notice, .quiet):empty {
  display: none;
}

.drop {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 180px;
  padding: 24px;
  border: 1px dashed var(--outline);
  border-radius: 19px;
  background: var(--surface);
  text-align: center;
  transition: 200ms;
}

form.columns .drop {
  min-height: clamp(200px, 32vw, 376px);
}

/* The input covers the whole area, so dropping and choosing are both the browser's own. */
.drop input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop:is(:hover, :focus-within, .dragging) {
  border: 1px solid var(--accent);
  background: var(--accent-wash);
}

.drop svg {
  width: 40px;
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.2;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--hairline);
}

progress::-webkit-progress-bar {
  background: var(--hairline);
}

progress::-webkit-progress-value {
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

[popover] {
  width: min(420px, 100vw - 32px);
  margin: auto;
  border: 1px solid var(--hairline);
  color: inherit;
}

[popover]::backdrop {
  background: #000000b3;
  backdrop-filter: blur(6px);
}
