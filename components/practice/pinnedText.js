/** Text that stays on screen grows less than text that scrolls, so that it leaves room for it. */
export const MAX_PINNED_FONT_SCALE = 1.3;
