import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type DocumentLanguages, LANGUAGES } from '../../domain/languages/languages'
import type { Language } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectLanguage } from '../../redux/settings/settingsSlice'

type Choice = Language | 'both'

export type LanguageChoice = {
  inputProps: {
    onChange: (value: Choice) => void
    options: { label: string; value: Choice }[]
    value: Choice
  }
  languages: DocumentLanguages
}

/** The choice of either language or both for a message or a print-out. It starts as the app's. */
export function useLanguageChoice(): LanguageChoice {
  const { t } = useTranslation()
  const [choice, setChoice] = useState<Choice>(useAppSelector(selectLanguage))
  const options = [
    ...LANGUAGES.map((value) => ({ label: t(`languages.names.${value}`), value })),
    { label: t('languages.both'), value: 'both' as const },
  ]
  return {
    inputProps: { onChange: setChoice, options, value: choice },
    languages: choice === 'both' ? LANGUAGES : [choice],
  }
}
