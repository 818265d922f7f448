import { PixelRatio } from 'react-native'

import { MIN_LARGE_FONT_SCALE } from '../hooks/useHasLargeText'

const NO_BREAK_SPACE = '\u00a0'
const WORD_JOINER = '\u2060'

/** Keeps each time on one line, and each time range unless large text makes it wider than a line. */
export function preventTimeBreaks(text: string): string {
  const rangeJoiner = PixelRatio.getFontScale() < MIN_LARGE_FONT_SCALE ? WORD_JOINER : ''
  return text
    .replace(/(\d) ([AP]M\b|[ap]\.m\.)/g, `$1${NO_BREAK_SPACE}$2`)
    .replace(/–(?=\d+:\d\d)/g, `–${rangeJoiner}`)
}
