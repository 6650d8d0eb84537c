const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = 24;

/** A press from a keyboard or a screen reader lacks some of these. */
interface Tap {
  currentTarget?: unknown;
  timeStamp?: number;
  nativeEvent?: { pageX?: number; pageY?: number; detail?: number };
}

let last = { control: undefined as unknown, at: NaN, x: NaN, y: NaN };

/** The second half of a double tap, on whatever the first half has brought under the finger. */
export function isStrayTap({ currentTarget: control, timeStamp: at = NaN, nativeEvent = {} }: Tap = {}): boolean {
  const { pageX: x = NaN, pageY: y = NaN, detail: clicks } = nativeEvent;
  const before = last;
  last = { control, at, x, y };
  if (control === before.control) return false;

  // A browser counts clicks itself, by the user's own double-click speed.
  if (clicks !== undefined) return clicks > 1;
  return at - before.at < DOUBLE_TAP_MS && Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP_REACH;
}
