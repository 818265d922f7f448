import { useNavigation } from '@react-navigation/native'
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import Copy from 'lucide-react-native/icons/copy'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'

import { getProgramYear } from '../../domain/dens/programYear'
import { isPackEvent, listYearEvents } from '../../domain/packYear/yearMonths'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectCopyProposals } from '../../redux/packYear/packYearSelectors'
import { selectRecords } from '../../redux/planning/planningSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

type Props = { year: number }

/** The ways to fill `year`, or the year after it. A past year has none. */
export default function CardYearActions(props: Props): React.ReactElement | null {
  const { year } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const currentYear = getProgramYear(today, yearStartMonth)
  const copies = useAppSelector((state) => selectCopyProposals(state, year, today))
  const copyCount = copies.filter(({ duplicateRisk }) => duplicateRisk !== 'similarEvent').length
  const eventCount = useAppSelector(
    (state) =>
      listYearEvents(selectCalendarEntries(state), year, yearStartMonth).filter(isPackEvent).length,
  )
  const hasDens = useAppSelector((state) => selectRecords(state, 'den').length > 0)
  return year < currentYear ? null : (
    <CardRows>
      {copyCount > 0 && (
        <RowItem
          detail={t('packYear.next.copyDetail', { count: copyCount })}
          leading={<TileIcon icon={Copy} tone="success" />}
          onPress={() => navigation.navigate('YearSetup', { year })}
          title={t('packYear.next.currentYear.copy')}
        />
      )}
      <RowItem
        detail={t('packYear.starter.summary')}
        leading={<TileIcon icon={Sparkles} tone="purple" />}
        onPress={() => navigation.navigate('StarterYear', { year })}
        title={t('packYear.starter.open')}
      />
      {year === currentYear && (eventCount > 0 || hasDens) && (
        <RowItem
          detail={t('packYear.next.summary')}
          leading={<TileIcon icon={CalendarArrowUp} />}
          onPress={() => navigation.navigate('YearSetup', { year: year + 1 })}
          title={t('packYear.next.open')}
        />
      )}
    </CardRows>
  )
}
