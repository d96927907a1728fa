@import "@fontsource/inter/400.css";
@import "@fontsource/inter/600.css";
@import "@fontsource/cormorant-garamond/500.css";

:root {
  --amber: #ffaa00;
  --text: #f5f5f5;
  --quiet: #c4ccd2;
  --serif: "Cormorant Garamond", serif;
}

* {
  margin: 0;
  cursor: none;
  user-select: none;
}

body {
  background: #000;
  overflow: hidden;
  color: var(--text);
  font-family: Inter, sans-serif;
  line-height: 1.35;
}

:lang(ko) {
  word-break: keep-all;
}

.wall {
  position: fixed;
  top: 50%;
  left: 50%;
  width: 100vw;
  height: 100vh;
  overflow: hidden;
  transform: translate(-50%, -50%) rotate(var(--rotation));
}

.wall.sideways {
  width: 100vh;
  height: 100vw;
}

.stage,
.slot,
.slot > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

.slot {
  background: #000;
  opacity: 0;
}

.slot > video,
.slot > img {
  object-fit: var(--fit);
}

@media (prefers-reduced-motion: reduce) {
  .wall .holding-glitter {
    animation: none;
  }
}
