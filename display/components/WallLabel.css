.label {
  position: absolute;
  inset: auto 0 0;
  padding: 22vmin 6vmin 5.5vmin;
  /* Keeps white letters legible on a white work. */
  background: linear-gradient(
    to top,
    rgb(0 0 0 / 66%),
    rgb(0 0 0 / 56%) 24%,
    rgb(0 0 0 / 40%) 44%,
    rgb(0 0 0 / 18%) 66%,
    rgb(0 0 0 / 5%) 85%,
    rgb(0 0 0 / 0%)
  );
  opacity: 0;
  overflow-wrap: anywhere;
  animation: visit 8s ease-in-out;
}

.label h1 {
  font: 500 6.6vmin / 1.1 var(--serif);
}

.label p {
  margin-top: 0.8vmin;
  font-size: 2.8vmin;
}

.label span + span::before {
  content: " · ";
}

@keyframes visit {
  0%,
  8%,
  100% {
    opacity: 0;
  }
  20%,
  82% {
    opacity: 1;
  }
}

.welcome {
  background: none;
  animation: stay 60s;
}

@keyframes stay {
  2%,
  96% {
    opacity: 1;
  }
}
