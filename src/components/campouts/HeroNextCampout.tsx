import CalendarIcon from 'lucide-react-native/icons/calendar'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { countDaysBetween } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import HeroIllustrated from '../brand/HeroIllustrated'
import { useToday } from '../hooks/useToday'
import Card from '../kit/Card'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import BarsCampoutProgress from './BarsCampoutProgress'
import RowCampoutEntry from './RowCampoutEntry'

type Props = { entry: CalendarEntry }

/** Counts down to the next campout, above a card that opens its planner. */
export default function HeroNextCampout(props: Props): React.ReactElement {
  const { entry } = props
  const { t } = useTranslation()
  const dayCount = Math.max(countDaysBetween(useToday(), entry.startDate), 0)
  const attendeeCount = useAppSelector((state) => selectEventHeadcount(state, entry.id)?.total ?? 0)
  const card = (
    <Card isRaised style={styles.card}>
      <RowCampoutEntry entry={entry} progress={<BarsCampoutProgress eventId={entry.id} />} />
    </Card>
  )
  return (
    <HeroIllustrated
      card={card}
      heading={<HeroTitle title={t('campouts.countdown', { count: dayCount })} />}
      illustration="campsite">
      <HeroDetail icon={CalendarIcon} text={formatStandaloneDate(entry.startDate, 'long')} />
      {attendeeCount > 0 && (
        <HeroDetail
          icon={Users}
          text={t('responses.headcount.peopleComing', { count: attendeeCount })}
        />
      )}
    </HeroIllustrated>
  )
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: 4 } })
