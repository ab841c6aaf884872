export const SPACING = { screenMargin: 16, gap: 12 };
export const RADIUS = { card: 16, field: 14, sheet: 28, full: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
