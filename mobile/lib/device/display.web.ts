// A page can neither set the brightness nor block a screenshot.
const unavailable = (): (() => void) => () => undefined;

export const raiseBrightness = unavailable;
export const blockCapture = unavailable;
export const hideFromSwitcher = unavailable;
export const canSetBrightness = false;
