/** The longest pause between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 250;

/** The press that ends a gesture is reported at most this long after the gesture. */
const ECHO_MS = 100;

/**
 * Tells a lone press from one that begins a double tap or ends a drag. Presses come from the
 * articles themselves, not from a tap gesture, so keyboards and screen readers make them too.
 */
export const singleTaps = (onTap: (id: string) => void) => {
  let pending: ReturnType<typeof setTimeout> | undefined;
  let echo: ReturnType<typeof setTimeout> | undefined;
  const withdraw = () => {
    clearTimeout(pending);
    clearTimeout(echo);
    echo = undefined;
  };

  return {
    press: (id: string) => {
      if (echo !== undefined) return;
      withdraw();
      pending = setTimeout(() => onTap(id), DOUBLE_TAP_MS);
    },
    /** Another touch has begun. */
    withdraw,
    /** A gesture has ended. */
    overrule: () => {
      withdraw();
      echo = setTimeout(withdraw, ECHO_MS);
    },
  };
};
