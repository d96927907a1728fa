.pairing {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  /* A code can stand for days: creeping about keeps it from burning in. */
  animation: creep 600s steps(60) infinite alternate;
}

.qr {
  flex: none;
  width: 44vmin;
  height: 44vmin;
  border-radius: 3vmin;
  background: #fff;
  box-shadow: 0 2vmin 9vmin rgb(0 0 0 / 55%);
  fill: #04090f;
  shape-rendering: crispEdges;
}

.pairing-words {
  max-width: 84vmin;
  text-align: center;
}

.qr + .pairing-words {
  margin-left: 8vmin;
  text-align: left;
}

.pairing-name {
  font: 500 13vmin / 1 var(--serif);
}

.pairing-code {
  margin-top: 3vmin;
  color: var(--amber);
  font-size: 10.5vmin;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
  line-height: 1.1;
  text-shadow: 0 0 5vmin rgb(255 170 0 / 25%);
  white-space: nowrap;
}

.pairing-state {
  margin-top: 3vmin;
  color: var(--amber);
  font-size: 4.4vmin;
  font-weight: 600;
}

.pairing-hint {
  margin-top: 2.4vmin;
  color: var(--quiet);
  font-size: 3.4vmin;
}

@media (max-aspect-ratio: 3/2) {
  .pairing {
    flex-direction: column;
  }

  .qr + .pairing-words {
    margin: 6vmin 0 0;
    text-align: center;
  }
}

@keyframes creep {
  to {
    transform: translate(2vmin, -2vmin);
  }
}
