export const spacing = { screen: 20, card: 16, block: 14, item: 10, tight: 6 } as const;

export const radii = { card: 16, button: 14, control: 12, segment: 8, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const BUTTON_HEIGHT = 54;
export const BORDER_WIDTH = 1;

/** Below this window width, divided by the font scale, side-by-side controls are stacked. */
export const COMPACT_WIDTH = 350;
