export const BORDER_RADIUS = 8;
export const MIN_TOUCH_SIZE = 48;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** Opacity of a control while it is pressed, and while it is disabled. */
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
