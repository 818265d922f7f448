type TextSegment = { text: string; url?: string }

// A link may contain balanced parentheses, and does not end in a sentence's punctuation.
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s()]*\))*(?:[^\s<>"().,;:!?'’”\]]|\([^\s()]*\)))/i

/** Splits `text` into plain segments and web links. Other schemes stay plain text. */
export function splitLinks(text: string): TextSegment[] {
  // split puts each captured link at an odd index.
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part }
        : { text: part, url: part.replace(/^www\./i, 'https://www.') },
    )
}
