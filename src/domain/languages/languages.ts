import type { Language } from '../../generated/api'

export const LANGUAGES: readonly Language[] = ['en', 'es']

/** The region selects US number formats, such as 10,000. */
export const LOCALES = { en: 'en-US', es: 'es-US' } as const satisfies Record<Language, string>

export type LanguagePreference = Language | 'system'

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
