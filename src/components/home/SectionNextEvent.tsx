import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import { getDateCaption } from '../calendar/getDateCaption'
import RowEntry from '../calendar/RowEntry'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'

type Props = { entry: CalendarEntry }

export default function SectionNextEvent(props: Props): React.ReactElement {
  const { entry } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const count = useAppSelector((state) => selectEventHeadcount(state, entry.id)?.total)
  return (
    <Section
      action={
        <ButtonLink
          label={t('common.tabs.calendar')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      }
      title={t(entry.startDate <= today ? 'common.today' : 'home.nextEvent')}>
      <CardRows>
        <RowEntry
          dateCaption={getDateCaption(entry.startDate, today)}
          entry={entry}
          summary={count ? t('responses.headcount.peopleComing', { count }) : undefined}
        />
      </CardRows>
    </Section>
  )
}
