import { RADIANS } from './geo.js';

export const STEEPEST_DEG = 60;
const HOLD_MS = 1500;
const HOLD_SPREAD_DEG = 0.3;
// An accelerometer at rest jitters by about as much as the hold allows, so samples are averaged.
const SMOOTHING_MS = 400;

/** Degrees from level of a phone on its back or its face, whatever the sensor's unit and sign. */
export const tiltOf = ({ x, y, z }) => Math.atan2(Math.hypot(x, y), Math.abs(z)) / RADIANS;

/** Inches of rise in 12 of run, to the nearest half. */
export const riseOf = (angleDeg) => Math.round(24 * Math.tan(angleDeg * RADIANS)) / 2;

/** Judged on the angle as it is shown, to a tenth of a degree. */
const isTooSteep = (angleDeg) => Number(angleDeg.toFixed(1)) > STEEPEST_DEG;

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * Returns `measure(tilt, now)`, which takes each sample and gives the PitchReading:
 * `{ angleDeg, rise, heldAt }`. `rise` is null when too steep, and a held reading never changes.
 */
export function createPitchMeter() {
  let samples = [];
  let held = null;

  return function measure(tilt, now) {
    if (held) return held;
    // A silence, as in the background, says nothing of whether the phone was still.
    if (now - samples.at(-1)?.at >= HOLD_MS) samples = [];
    const recent = samples.filter(({ at }) => now - at < SMOOTHING_MS).map((sample) => sample.tilt);
    const angleDeg = mean([...recent, tilt]);
    samples.push({ at: now, tilt, angleDeg });
    while (now - samples[1]?.at >= HOLD_MS) samples.shift();

    if (isTooSteep(angleDeg)) return { angleDeg, rise: null, heldAt: null };
    const angles = samples.map((sample) => sample.angleDeg);
    const isSteady =
      now - samples[0].at >= HOLD_MS && Math.max(...angles) - Math.min(...angles) < HOLD_SPREAD_DEG;
    const reading = { angleDeg, rise: riseOf(angleDeg), heldAt: isSteady ? now : null };
    if (isSteady) held = reading;
    return reading;
  };
}
