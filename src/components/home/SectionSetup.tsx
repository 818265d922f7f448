import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { selectRemainingSetupSteps, type SetupStep } from '../../redux/home/homeSelectors'
import { useShallowSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'

const STEP_TILES: Record<SetupStep, React.ComponentProps<typeof TileIcon>> = {
  calendar: { icon: CalendarSync, tone: 'orange' },
  families: { icon: Users, tone: 'success' },
  library: { icon: BookOpen, tone: 'purple' },
  scouts: { icon: PawPrint, tone: 'teal' },
}

/** Ways on for a new leader. Each row disappears once its step is done. */
export default function SectionSetup(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const steps = useShallowSelector(selectRemainingSetupSteps)
  const pressHandlers: Record<SetupStep, () => void> = {
    calendar: () => navigation.navigate('CalendarImport'),
    families: () => navigation.navigate('Tabs', { screen: 'Pack' }),
    library: () => navigation.navigate('Tabs', { screen: 'Library' }),
    scouts: () => navigation.navigate('Scouts'),
  }
  return steps.length > 0 ? (
    <Section title={t('home.setup.title')}>
      <CardRows>
        {steps.map((step) => (
          <RowItem
            detail={t(`home.setup.${step}.detail`)}
            key={step}
            leading={<TileIcon {...STEP_TILES[step]} />}
            onPress={pressHandlers[step]}
            title={t(`home.setup.${step}.title`)}
          />
        ))}
      </CardRows>
    </Section>
  ) : null
}
