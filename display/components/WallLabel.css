.label {
  position: absolute;
  bottom: 5vmin;
  left: 5vmin;
  max-width: calc(100% - 17vmin);
  padding: 2.2vmin 3.4vmin 2.6vmin;
  border-radius: 1.6vmin;
  /* Dark enough for white letters on a white work, and no larger than the words. */
  background: rgb(0 0 0 / 64%);
  opacity: 0;
  overflow-wrap: anywhere;
  animation: visit 8s ease-in-out;
}

.label h1 {
  font: 500 5.8vmin / 1.1 var(--serif);
}

.label p {
  margin-top: 0.8vmin;
  font-size: 2.6vmin;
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
