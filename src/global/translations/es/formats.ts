/** The formats of placeholders, such as `{{time, article}}`, whose grammar depends on the value. */
export const SPANISH_FORMATS: Record<string, (value: string) => string> = {
  /** "la 1:30 p.m." or "las 6:30 p.m." */
  article: (time) => `${/^0?1:/.test(time) ? 'la' : 'las'} ${time}`,
  /** "y Ada", or "e Isabel" before the vowel sound of "i". */
  conjunction: (item) => `${/^h?[ií](?![aeo])/i.test(item) ? 'e' : 'y'} ${item}`,
  lowercase: (text) => text.toLowerCase(),
}
