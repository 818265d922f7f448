import { DETAIL_SEPARATOR } from '../../domain/text'

/**
 * Takes the output of joinDetails, and makes the spaces of each part of at most `maxLength`
 * characters non-breaking, so that a line wraps after a separator.
 */
export function preventPhraseBreaks(text: string, maxLength: number): string {
  return text
    .split(DETAIL_SEPARATOR)
    .map((part) => (part.length <= maxLength ? part.replaceAll(' ', '\u00a0') : part))
    .join(DETAIL_SEPARATOR)
}
