import type { Language } from '../../generated/api'

let activeLanguage: Language = 'en'

/** The language in which text, dates and times are being formatted. */
export function getActiveLanguage(): Language {
  return activeLanguage
}

/** Only i18n.ts calls it, so that dates always match the translated text. */
export function setActiveLanguage(language: Language): void {
  activeLanguage = language
}
