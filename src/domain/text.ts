type OptionalText = string | false | null | undefined

/** Its first space is non-breaking, so that a wrapped line never starts with the dot. */
export const DETAIL_SEPARATOR = '\u00a0· '

/** Removes letter case, accents and surrounding whitespace, for matching and searching. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase()
}

/** Returns true if `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text)
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word))
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR)
}

export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n')
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n')
}

export function formatBulletList(lines: readonly string[]): string {
  return lines.map((line) => `• ${line}`).join('\n')
}

/** Returns '' if `items` is empty. */
export function formatTitledList(heading: string, items: readonly string[]): string {
  return items.length > 0 ? joinLines(heading, formatBulletList(items)) : ''
}

/** Returns one item for each line that is not blank, without its bullet. */
export function parseBulletList(text: string): string[] {
  return splitLines(text)
    .map((line) => line.replace(/^[-*•](\s+|$)/, ''))
    .filter(Boolean)
}

/** Returns the trimmed lines that are not blank. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
}

/** Trims `text`, reduces each run of whitespace to one space and composes accents. */
export function collapseWhitespace(text: string): string {
  // Most text is printable ASCII with single spaces, and testing for that is much cheaper.
  if (!/[^ -~]| {2}/.test(text)) {
    return text.trim()
  }
  return text
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .normalize('NFC')
}
