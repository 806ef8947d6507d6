export interface Clock {
  /** Epoch time of the device. The user and the network can change it at any moment. */
  getWallTimeMs(): number;
  /** Time since an arbitrary origin. It never decreases, but can pause while the device sleeps. */
  getMonotonicTimeMs(): number;
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
