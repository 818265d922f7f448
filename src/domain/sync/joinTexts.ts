// A sentence or a line, with the whitespace that follows it.
const SEGMENT_PATTERN = /\S[^\n]*?(?:[.!?]\s+|\n\s*|$)/g
const PARAGRAPH_SEPARATOR = '\n\n'

/** Returns `currentText` with what only `ownText` has. Both were edited from `baseText`. */
export function joinTexts(currentText: string, ownText: string, baseText = ''): string {
  if (continuesText(currentText, baseText) && continuesText(ownText, baseText)) {
    const currentEnding = currentText.slice(baseText.length)
    return baseText + joinSegments(currentEnding, ownText.slice(baseText.length))
  }
  return joinSegments(currentText, ownText)
}

/** Inserts each segment that `currentText` lacks before the next segment that both have. */
function joinSegments(currentText: string, ownText: string): string {
  const segments = splitSegments(currentText)
  let pendingText = ''
  for (const ownSegment of splitSegments(ownText)) {
    const segment = segments.find(({ text }) => isSameSentence(text, ownSegment.text))
    if (segment) {
      segment.insertion += pendingText
      pendingText = ''
      if (ownSegment.text.length > segment.text.length) {
        segment.text = ownSegment.text
      }
    } else {
      pendingText += ownSegment.text + ownSegment.spacing
    }
  }
  const indentation = currentText.slice(0, currentText.length - currentText.trimStart().length)
  const joinedText =
    indentation +
    segments.map(({ insertion, spacing, text }) => insertion + text + spacing).join('')
  if (segments.length === 0) {
    return ownText
  }
  return pendingText === '' ? joinedText : joinedText.trimEnd() + PARAGRAPH_SEPARATOR + pendingText
}

function splitSegments(text: string): { insertion: string; spacing: string; text: string }[] {
  return (text.match(SEGMENT_PATTERN) ?? []).map((segment) => ({
    insertion: '',
    text: segment.trimEnd(),
    spacing: segment.slice(segment.trimEnd().length),
  }))
}

/** True if the segments are equal, or one only adds words to the other. */
function isSameSentence(left: string, right: string): boolean {
  return continuesText(left, right) || continuesText(right, left)
}

/** True if `text` is `prefix`, or `prefix` followed by more words. */
function continuesText(text: string, prefix: string): boolean {
  const boundary = text.slice(Math.max(prefix.length - 1, 0), prefix.length + 1)
  return text === prefix || (text.startsWith(prefix) && /[\s,.;!?]/.test(boundary))
}
