export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {inner: 7, card: 10, round: 999} as const;

export const TOUCH_TARGET = 48;

export const CONTENT_WIDTH = 560;

/** Past this text scale, what stands side by side is stacked instead. */
export const LARGE_TEXT_SCALE = 1.25;

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Text of this size is over twice body text already, and does not scale. */
export const FIXED_FROM_SIZE = 40;

export const typeScale = {
  dial: {fontFamily: fonts.bold, fontSize: 88, letterSpacing: -2},
  figure: {fontFamily: fonts.bold, fontSize: 52, letterSpacing: -1},
  longFigure: {fontFamily: fonts.bold, fontSize: 40, letterSpacing: -1},
  display: {fontFamily: fonts.bold, fontSize: 26},
  title: {fontFamily: fonts.bold, fontSize: 20},
  heading: {fontFamily: fonts.bold, fontSize: 17},
  input: {fontFamily: fonts.semiBold, fontSize: 18},
  strong: {fontFamily: fonts.semiBold, fontSize: 16},
  body: {fontFamily: fonts.regular, fontSize: 16},
  label: {fontFamily: fonts.semiBold, fontSize: 14},
  note: {fontFamily: fonts.regular, fontSize: 14},
  caption: {fontFamily: fonts.regular, fontSize: 13},
} as const;
