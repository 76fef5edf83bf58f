/** Pairs of palette colours for badges, banners and tinted icons. */
export const TONES = {
  neutral: { foreground: 'secondary', background: 'track' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  teal: { foreground: 'teal', background: 'tealTint' },
  gold: { foreground: 'gold', background: 'goldTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
