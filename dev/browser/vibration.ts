/** Chromium logs an error for `vibrate` before any user gesture, as after a reload mid-surge. */
export function suppressVibrationUntilUserGesture(): void {
  const vibrate = navigator.vibrate?.bind(navigator);
  if (!vibrate) return;
  Object.assign(navigator, {
    vibrate: (pattern: VibratePattern) =>
      navigator.userActivation.hasBeenActive && vibrate(pattern),
  });
}
