import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../domain/settings/preferences'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { appearanceChanged } from '../../redux/settings/settingsSlice'
import CardOptions from '../kit/CardOptions'
import Section from '../kit/Section'

const APPEARANCE_ICONS = { dark: Moon, light: Sun, system: Smartphone }

export default function SectionAppearance(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const appearance = useAppSelector((state) => state.settings.appearance)
  const options = APPEARANCES.map((value) => ({
    icon: APPEARANCE_ICONS[value],
    label: t(`settings.appearance.${value}`),
    value,
  }))
  return (
    <Section title={t('settings.appearance.title')} variant="overline">
      <CardOptions
        onChange={(value) => dispatch(appearanceChanged(value))}
        options={options}
        value={appearance}
      />
    </Section>
  )
}
