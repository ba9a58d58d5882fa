export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 8, control: 12, card: 16, chip: 20, dialog: 24 };

export const MIN_TOUCH_SIZE = 44;
export const MIN_CONTROL_HEIGHT = 50;
/** The distance from the start of a ListRow to its text. */
export const ROW_TEXT_INSET = 40 + SPACING.md;
export const MOTION_DURATION_MS = 200;

export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 640,
  paddingHorizontal: SPACING.lg,
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

/** Appended to a `#RRGGBB` colour to make the faint background of a badge or banner. */
export const TINT_ALPHA = '1A';
