interface ClockReadings {
  serverTime: number;
  /** At least `serverTime`. */
  worldClock: number;
  /** The device's present time, by the clock that stamped the op. */
  deviceTime: number;
  /** The last world clock that the device received. */
  pulledClock: number;
  /** The corrected time of the previous op in the same request, or 0. */
  previousOpTime: number;
}

function shiftBack(at: number, { serverTime, worldClock, deviceTime, pulledClock }: ClockReadings) {
  // A device that seems to be behind is indistinguishable from a slow network.
  const shiftedTime = at - Math.max(deviceTime - serverTime, 0);
  if (shiftedTime >= pulledClock) return shiftedTime;
  // The shift would move the op before changes that its author had seen, so the op was not stamped
  // with the present error. A time in the past is from before the jump, and is right as it is.
  return at <= worldClock ? at : pulledClock;
}

/** Returns the time at which an op that the device stamped `at` takes effect. */
export function correctOpTime(at: number, clocks: ClockReadings): number {
  const earliestTime = Math.min(at, clocks.previousOpTime);
  return Math.min(Math.max(shiftBack(at, clocks), earliestTime), clocks.worldClock);
}
