import type { TextStyle } from 'react-native'

export const FONTS = {
  heading: 'Montserrat-Bold',
  subheading: 'Montserrat-SemiBold',
  body: 'Roboto-Regular',
  italic: 'Roboto-Italic',
  medium: 'Roboto-Medium',
}

export const TYPOGRAPHY = {
  countdown: {
    fontFamily: FONTS.heading,
    fontSize: 72,
    lineHeight: 80,
    fontVariant: ['tabular-nums'],
  },
  brand: { fontFamily: FONTS.heading, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: FONTS.heading, fontSize: 26, lineHeight: 32 },
  headline: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24 },
  itemTitle: { fontFamily: FONTS.subheading, fontSize: 15, lineHeight: 20 },
  liveScript: { fontFamily: FONTS.body, fontSize: 23, lineHeight: 32 },
  script: { fontFamily: FONTS.body, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TYPOGRAPHY

/** A larger tile would take the width that the text beside it needs. */
export const MAX_TILE_FONT_SCALE = 1.3

/** Headings start large, so they follow the system's text size less than body text does. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  brand: 1.3,
  display: 1.5,
  headline: 1.7,
  liveScript: 1.7,
  title: 2,
}
