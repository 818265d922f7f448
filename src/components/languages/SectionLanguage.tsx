import { useTranslation } from 'react-i18next'

import { type LanguagePreference, LANGUAGES } from '../../domain/languages/languages'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { languagePreferenceChanged } from '../../redux/settings/settingsSlice'
import CardOptions from '../kit/CardOptions'
import Section from '../kit/Section'

const PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES]

export default function SectionLanguage(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const preference = useAppSelector((state) => state.settings.languagePreference)
  const options = PREFERENCES.map((value) => ({
    label: t(value === 'system' ? 'languages.system' : `languages.names.${value}`),
    value,
  }))
  return (
    <Section title={t('languages.title')} variant="overline">
      <CardOptions
        onChange={(value) => dispatch(languagePreferenceChanged(value))}
        options={options}
        value={preference}
      />
    </Section>
  )
}
