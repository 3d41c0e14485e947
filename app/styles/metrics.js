export const PAGE_PADDING = 16;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
export const RADIUS = { figure: 12, group: 14, card: 28, pill: 999 };
export const FLOATING_SHADOW = { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.16)' };
