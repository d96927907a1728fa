// The "worklet" lines let a phone run these on its UI thread. Everywhere else they do nothing.

/** A fixed number from -1 to 1 for each whole `step` and `seed`. */
function scatter(step, seed) {
  "worklet";
  let bits = Math.imul(step ^ Math.imul(seed, 0x9e3779b1), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0xc2b2ae35);
  bits = Math.imul(bits ^ (bits >>> 13), 0x27d4eb2f);
  return (bits ^ (bits >>> 16)) / 0x80000000;
}

/** A smooth line through scattered numbers, so it never repeats and never rests. */
function wander(position, seed) {
  "worklet";
  const step = Math.floor(position);
  const on = position - step;
  const back = 1 - on;
  const sum =
    scatter(step - 1, seed) * back ** 3 +
    scatter(step, seed) * (4 - 6 * on ** 2 + 3 * on ** 3) +
    scatter(step + 1, seed) * (4 - 6 * back ** 2 + 3 * back ** 3) +
    scatter(step + 2, seed) * on ** 3;
  return sum / 6;
}

function sway(waves, seconds, seed) {
  "worklet";
  let sum = 0;
  for (let index = 0; waves && index < waves.length; index += 1) {
    const wave = waves[index];
    sum += wave.reach * wander(seconds / wave.seconds, wave.seed ?? seed + index * 101);
  }
  return sum;
}

/**
 * Where a layer is at `seconds` since the epoch. Nothing is carried from frame to frame, so every
 * screen that agrees on the time agrees on the picture.
 */
export function poseAt(motion, seconds) {
  "worklet";
  const { seed, pass } = motion;
  const time = seconds - (motion.lag ?? 0);
  const pose = {
    x: sway(motion.x, time, seed + 1),
    y: sway(motion.y, time, seed + 2),
    turn: (motion.lean ?? 0) + sway(motion.turn, time, seed + 3),
    scale: 1,
    opacity: 1,
  };
  if (motion.dim) {
    const dimmed = 0.5 + wander(time / motion.dim.seconds, seed + 4);
    pose.opacity -= motion.dim.reach * Math.min(1, Math.max(0, dimmed));
  }
  if (pass) {
    const rounds = time / pass.every + (pass.phase ?? 0);
    const round = Math.floor(rounds);
    const done = Math.min(1, ((rounds - round) * pass.every) / (pass.lasts ?? pass.every));
    const shown = Math.min(1, Math.min(done, 1 - done) / (pass.fade ?? 0.25));
    pose.x += (pass.by?.[0] ?? 0) * (done - 0.5);
    pose.y += (pass.by?.[1] ?? 0) * (done - 0.5);
    pose.x += (pass.scatter?.[0] ?? 0) * scatter(round, seed + 5);
    pose.y += (pass.scatter?.[1] ?? 0) * scatter(round, seed + 6);
    pose.scale -= (pass.grow ?? 0) * (1 - done) ** 2;
    pose.opacity *= shown * shown * (3 - 2 * shown);
  }
  return pose;
}
