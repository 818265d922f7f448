import type { Language } from '../../generated/api'

export const LANGUAGES = ['en', 'es'] as const satisfies Language[]

/** The region selects US number formats, such as 10,000. */
export const LOCALES = { en: 'en-US', es: 'es-US' } as const satisfies Record<Language, string>

export type LanguagePreference = Language | 'system'

/** The languages in which a message or a print-out is written, in order. */
export type DocumentLanguages = readonly [Language, ...Language[]]

/** Returns the first supported language among a phone's `languageTags`, or else English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  )
  return languages[0] ?? 'en'
}

export function resolveLanguage(preference: LanguagePreference, phoneLanguage: Language): Language {
  return preference === 'system' ? phoneLanguage : preference
}
