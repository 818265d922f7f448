import { Dimensions } from 'react-native'

import { getActiveLanguage, setActiveLanguage } from '../../src/domain/languages/activeLanguage'
import { LOCALES } from '../../src/domain/languages/languages'
import type { Language } from '../../src/generated/api'
import { i18n, runInLanguage } from '../../src/global/translations/i18n'

const englishCatalog = getCatalog('en')
let currentFontScale = 1
let replacementLanguage: Language = 'en'

/** Lets a screenshot run change the open screen's language and font scale without leaving it. */
export const displaySettings = {
  /** Takes effect at the next resize. It changes the reported scale, not the size of the text. */
  setFontScale(fontScale: number): void {
    currentFontScale = fontScale
  },

  /**
   * Replaces the English catalog with that of `language`, because a real change of language
   * remounts each screen and discards its state. Text that is already stored in state is unchanged.
   */
  replaceEnglish(language: Language): void {
    // False if the app's own language is not English.
    if (getActiveLanguage() === replacementLanguage) {
      const catalog = language === 'en' ? englishCatalog : getCatalog(language)
      replacementLanguage = language
      i18n.addResourceBundle(LOCALES.en, 'translation', catalog)
      i18n.changeLanguage(LOCALES.en)
      setActiveLanguage(language)
      i18n.emit(String(i18n.options.react?.bindI18n))
    }
  },
}

function getCatalog(language: Language): object {
  return runInLanguage(language, () => i18n.getResourceBundle(LOCALES[language], 'translation'))
}

// react-native-web always reports a fontScale of 1. This listener runs before those of components.
Dimensions.addEventListener('change', () => {
  Object.assign(Dimensions.get('window'), { fontScale: currentFontScale })
})
