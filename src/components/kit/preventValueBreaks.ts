import { PixelRatio } from 'react-native'

import { MIN_LARGE_FONT_SCALE } from '../hooks/useHasLargeText'

const NO_BREAK_SPACE = '\u00a0'
const WORD_JOINER = '\u2060'

const UNBREAKABLE_PATTERN = new RegExp(
  [
    /\d (?:[AP]M\b|[ap]\.m\.|min\b)/,
    /\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (?=\d)/,
    /\d (?:ene|feb|mar|abr|may|jun|jul|ago|sep|oct|nov|dic)\b/,
    /\bPack (?=\d)/,
    /\d (?:of|de) (?=\d)/,
    /\d (?:adulto?|hermano|scout|sibling)s?\b/,
    // A scout's last initial.
    / [A-Z]\.(?!\w)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
)

/**
 * Keeps each time, short date, program year, count, pack number and scout's name on one line. A time
 * range can wrap after its dash only where it can be wider than a line: with large text, or with
 * both AM and PM. The result is for rendering only: do not store, search or export it.
 */
export function preventValueBreaks(text: string): string {
  const rangeJoiner = PixelRatio.getFontScale() < MIN_LARGE_FONT_SCALE ? WORD_JOINER : ''
  return text
    .replace(UNBREAKABLE_PATTERN, (match) => match.replaceAll(' ', NO_BREAK_SPACE))
    .replace(/\d–(?=\d+:\d\d)/g, `$&${rangeJoiner}`)
    .replace(/\b\d{4}–(?=\d\d\b)/g, `$&${WORD_JOINER}`)
}
