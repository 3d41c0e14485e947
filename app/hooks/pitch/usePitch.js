import { useEffect, useState } from 'react';
import { createPitchMeter, tiltOf } from '../../../core/pitch.js';
import { watchGravity } from '../../services/gravity';
import { tick } from '../../services/haptics';

const SENSOR_WAIT_MS = 2000;

export function usePitch() {
  const [reading, setReading] = useState(null);
  const [hasWaited, setWaited] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const isHeld = Boolean(reading?.heldAt);

  useEffect(() => {
    if (isHeld) {
      // The screen may face away, under a rafter.
      tick();
      return undefined;
    }
    const measure = createPitchMeter();
    const stop = watchGravity((gravity) => setReading(measure(tiltOf(gravity), Date.now())));
    const timer = setTimeout(setWaited, SENSOR_WAIT_MS, true);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [isHeld, attempt]);

  function reset() {
    setReading(null);
    setWaited(false);
    setAttempt(attempt + 1);
  }

  return { reading, isHeld, hasNoSensor: hasWaited && !reading, reset };
}
