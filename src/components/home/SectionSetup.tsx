import { useNavigation } from '@react-navigation/native'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { getPlanningYear } from '../../domain/dens/programYear'
import { selectRemainingSetupSteps, type SetupStep } from '../../redux/home/homeSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'

const STEP_TILES: Record<SetupStep, React.ComponentProps<typeof TileIcon>> = {
  calendar: { icon: CalendarSync, tone: 'orange' },
  families: { icon: Users, tone: 'success' },
  scouts: { icon: PawPrint, tone: 'teal' },
  year: { icon: Sparkles, tone: 'purple' },
}

/** `denId` is the den to which new scouts are added. */
type Props = { denId: string | undefined }

/** Lists a new leader's remaining setup steps. */
export default function SectionSetup(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const steps = useShallowSelector(selectRemainingSetupSteps)
  const pressHandlers: Record<SetupStep, () => void> = {
    calendar: () => navigation.navigate('CalendarImport'),
    families: () => navigation.navigate('Tabs', { screen: 'Pack' }),
    scouts: () => navigation.navigate('Scouts', { denId: props.denId }),
    year: () =>
      navigation.navigate('StarterYear', { year: getPlanningYear(today, yearStartMonth) }),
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
