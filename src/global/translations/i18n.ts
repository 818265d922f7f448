import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { getActiveLanguage, setActiveLanguage } from '../../domain/languages/activeLanguage'
import { LOCALES } from '../../domain/languages/languages'
import type { Language } from '../../generated/api'
import { ENGLISH_FILES } from './en'
import { SPANISH_FILES } from './es'
import { SPANISH_FORMATS } from './es/formats'
import { mergeApiErrors } from './mergeApiErrors'

// Components render again on this event. i18next's own also fires within `runInLanguage`.
const APP_LANGUAGE_EVENT = 'appLanguageChanged'

const englishResources = { translation: mergeApiErrors(ENGLISH_FILES) }

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof englishResources
  }
}

export const i18n = createInstance()

// Hermes lacks Intl.PluralRules. i18next then selects `_one` for 1 and `_other` otherwise, which is
// correct for both languages. It caches that fallback only for a locale with a region.
i18n.use(initReactI18next).init({
  fallbackLng: LOCALES.en,
  initAsync: false,
  // React Native renders text verbatim. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
  lng: LOCALES.en,
  load: 'currentOnly',
  react: { bindI18n: APP_LANGUAGE_EVENT },
  resources: { [LOCALES.en]: englishResources },
})

/** Sets the language of all text, dates and times. The store calls it for `selectLanguage`. */
export function setAppLanguage(language: Language): void {
  if (language !== getActiveLanguage()) {
    activateLanguage(language)
    i18n.emit(APP_LANGUAGE_EVENT)
  }
}

/**
 * Calls the synchronous `format` with `i18n.t`, dates and times in `language`, without a render.
 * The `t` of `useTranslation` is bound to the app's language, and is not affected.
 */
export function runInLanguage<Result>(language: Language, format: () => Result): Result {
  const previousLanguage = getActiveLanguage()
  activateLanguage(language)
  try {
    return format()
  } finally {
    activateLanguage(previousLanguage)
  }
}

function activateLanguage(language: Language): void {
  if (language === 'es' && !i18n.hasResourceBundle(LOCALES.es, 'translation')) {
    loadSpanish()
  }
  setActiveLanguage(language)
  // With bundled resources, this takes effect before it returns.
  i18n.changeLanguage(LOCALES[language])
}

/** Metro evaluates an import on first use, so no Spanish file is evaluated before this call. */
function loadSpanish(): void {
  i18n.addResourceBundle(LOCALES.es, 'translation', mergeApiErrors(SPANISH_FILES))
  for (const [name, format] of Object.entries(SPANISH_FORMATS)) {
    i18n.services.formatter?.add(name, format)
  }
}
