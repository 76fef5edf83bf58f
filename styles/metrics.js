export const RADII = { hero: 22, group: 18, card: 16, button: 14, banner: 12, field: 10 };

export const GUTTER = 16;
export const CARD_GAP = 14;
export const PAGE_FOOT = 40;
export const MIN_TOUCH_SIZE = 44;
export const TITLE_BAR_HEIGHT = 58;

export const TABLET_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 720;

/** The padded, centred column that a page's scrolling content sits in. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
};
