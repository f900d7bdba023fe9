export const VIEWPORTS = {
  standard: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  /** Shows the phone frame and the control panel. */
  desktop: { width: 1280, height: 900 },
};
