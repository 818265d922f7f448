/** Puts a no-break space before each AM or PM, so that a line never wraps inside a time. */
export function preventTimeBreaks(text: string): string {
  return text.replace(/(\d) ([AP]M\b|[ap]\.m\.)/g, '$1\u00a0$2')
}
