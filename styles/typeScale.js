import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';

export const FONT_FILES = { DMSans_500Medium, DMSans_700Bold, DMSans_800ExtraBold };

// Android picks a custom font's weight by family name only, so no style sets fontWeight.
export const TYPEFACES = {
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  heavy: 'DMSans_800ExtraBold',
};

export const TYPE_SCALE = {
  hero: { fontFamily: TYPEFACES.heavy, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: TYPEFACES.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  motion: { fontFamily: TYPEFACES.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
  title: { fontFamily: TYPEFACES.heavy, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: TYPEFACES.heavy, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: TYPEFACES.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: TYPEFACES.medium, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: TYPEFACES.bold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: TYPEFACES.heavy, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: TYPEFACES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: TYPEFACES.medium, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: TYPEFACES.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: TYPEFACES.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: TYPEFACES.bold, fontSize: 11, lineHeight: 15 },
};

// Large type grows less than body text, as the platforms' own does, so that a word fits its line.
export const MAX_FONT_SCALES = {
  hero: 1.3,
  display: 1.3,
  motion: 1.3,
  title: 1.6,
  heading: 1.75,
  cardTitle: 1.75,
};

/** Text that stays on screen grows less than text that scrolls, so that it leaves room for it. */
export const MAX_PINNED_FONT_SCALE = 1.3;
