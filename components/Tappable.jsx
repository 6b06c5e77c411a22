import { useRef } from 'react';
import { Pressable } from 'react-native';

// Wider than a bare finger's double tap, for gloves.
const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_DP = 40;
// How far from the left edge a header's Back reaches.
const BACK_BUTTON_DP = 64;
// An action that has not answered by now may never, as a share dialog can, so its button works again.
const UNANSWERED_MS = 3000;

// One for the whole app: the second tap lands on whatever the first opened or uncovered.
let lastTap = {};
let wentBackMs = -Infinity;

/** The system's Back is no Tappable, so a screen that it uncovers has to tell of its tap. */
export function noteBackTap() {
  wentBackMs = performance.now();
}

function isSecondTap({ pageX, pageY, timestamp, timeStamp } = {}) {
  if (pageX < BACK_BUTTON_DP && performance.now() - wentBackMs < DOUBLE_TAP_MS) return true;
  const tap = { pageX, pageY, timeMs: timestamp ?? timeStamp };
  const apartDp = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  if (tap.timeMs - lastTap.timeMs < DOUBLE_TAP_MS && apartDp < DOUBLE_TAP_DP) return true;
  lastTap = tap;
  return false;
}

/**
 * A Pressable on which a double tap is one tap, and which waits for the promise that `onPress`
 * returns. A control that is meant to be tapped in quick succession `repeats`.
 */
export function Tappable({ onPress, repeats, className = '', ...props }) {
  const busyUntilMs = useRef(-Infinity);

  async function pressOnce(event) {
    if (isSecondTap(event?.nativeEvent) || performance.now() < busyUntilMs.current) return;
    busyUntilMs.current = performance.now() + UNANSWERED_MS;
    try {
      await onPress?.();
    } finally {
      busyUntilMs.current = -Infinity;
    }
  }

  return (
    <Pressable
      role={props.accessible === false ? undefined : 'button'}
      {...props}
      className={`web:select-none ${className}`}
      onPress={repeats ? () => onPress() : pressOnce}
    />
  );
}
