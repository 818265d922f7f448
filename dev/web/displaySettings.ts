import { Dimensions } from 'react-native'

import { getActiveLanguage } from '../../src/domain/languages/activeLanguage'
import type { Language } from '../../src/generated/api'
import { setAppLanguage } from '../../src/global/translations/i18n'

let currentFontScale = 1
let originalLanguage: Language | undefined

/** Lets a screenshot run change the open screen's language and font scale without leaving it. */
export const displaySettings = {
  /** Takes effect at the next resize. It changes the reported scale, not the size of the text. */
  setFontScale(fontScale: number): void {
    currentFontScale = fontScale
  },
  /** `undefined` restores the app's own language. The account's language is not changed. */
  overrideLanguage(language: Language | undefined): void {
    const appLanguage = originalLanguage ?? getActiveLanguage()
    originalLanguage = language && appLanguage
    setAppLanguage(language ?? appLanguage)
  },
}

// react-native-web always reports a fontScale of 1. This listener runs before those of components.
Dimensions.addEventListener('change', () => {
  Object.assign(Dimensions.get('window'), { fontScale: currentFontScale })
})
