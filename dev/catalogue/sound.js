import { createChance, TAU, wave } from "./maths.js";

export const SAMPLE_RATE = 48000;

// A voice takes the film's length and a channel, and gives the next sample at each `t` of 0 to 1.

/** Two waves to a loop: noise that swells and brightens, then drains away. */
export function surf(_seconds, channel) {
  const { random } = createChance(channel + 1);
  let level = 0;
  return (t) => {
    const swell = (0.5 + 0.5 * wave(t * 2 - 0.25 + channel * 0.02)) ** 2;
    level += (random(-1, 1) - level) * (0.02 + 0.1 * swell);
    return level * (0.02 + 0.2 * swell);
  };
}

/** An open chord whose notes come and go, and which falls silent where the loop joins. */
export function drone(seconds, channel) {
  const notes = [110, 165, 220, 247, 330, 415];
  return (t) => {
    const chord = notes.reduce((sum, hertz, index) => {
      const presence = 0.5 + 0.5 * wave(t * (1 + (index % 3)) + index * 0.37 + channel * 0.2);
      return sum + (Math.sin(TAU * (hertz + channel * 0.3) * seconds * t) * presence) / (index + 2);
    }, 0);
    return 0.07 * chord * Math.sin(Math.PI * t);
  };
}

/** A voice as interleaved stereo samples. */
export function record(voice, seconds) {
  const channels = [voice(seconds, 0), voice(seconds, 1)];
  const length = seconds * SAMPLE_RATE;
  return Float32Array.from({ length: length * 2 }, (_, i) =>
    channels[i % 2](Math.floor(i / 2) / length),
  );
}
