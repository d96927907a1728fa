.holding,
.holding canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* A few steps a second look like water, and let a small player idle between them. */
.holding-glitter {
  animation: shimmer 5s steps(20) infinite alternate;
}

.holding-glitter:last-child {
  animation-direction: alternate-reverse;
}

@keyframes shimmer {
  to {
    opacity: 0.15;
  }
}
