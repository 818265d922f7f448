import { useNavigation } from '@react-navigation/native'
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up'
import { useTranslation } from 'react-i18next'

import { formatProgramYear } from '../../domain/dens/programYear'
import { useAppSelector } from '../../redux/hooks'
import { selectYearToStart } from '../../redux/packYear/packYearSelectors'
import { useToday } from '../hooks/useToday'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'

/** Home's offer to start next year. */
export default function SectionNextYear(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const year = useAppSelector((state) => selectYearToStart(state, today))
  return year === undefined ? null : (
    <Section title={t('packYear.next.homeTitle', { year: formatProgramYear(year) })}>
      <CardRows>
        <RowItem
          detail={t('packYear.next.summary')}
          leading={<TileIcon icon={CalendarArrowUp} />}
          onPress={() => navigation.navigate('YearSetup', { year })}
          title={t('packYear.next.open')}
        />
      </CardRows>
    </Section>
  )
}
