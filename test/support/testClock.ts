/** A running clock that a test can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(timestamp) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
