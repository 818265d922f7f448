import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import BarTimeline from '../blocks/BarTimeline'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Row from '../kit/Row'
import ButtonPackingList from '../packing/ButtonPackingList'
import ButtonRsvpSummary from '../responses/ButtonRsvpSummary'
import InputAnswer from '../responses/InputAnswer'
import { useOwnRsvp } from '../responses/useOwnRsvp'
import RowAgendaEntry from './RowAgendaEntry'

type Props = { entry: CalendarEntry; isRaised?: boolean }

/** An event on Parent home, with its RSVP buttons until the household has answered. */
export default function CardAgendaEntry(props: Props): React.ReactElement {
  const { entry, isRaised } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { editRsvp, rsvp, saveAnswer } = useOwnRsvp(entry.id)
  const plans = useAppSelector((state) => selectPlansByEventId(state).get(entry.id)) ?? []
  if (entry.isCanceled) {
    return (
      <Card isRaised={isRaised}>
        <RowAgendaEntry entry={entry} />
      </Card>
    )
  }
  const [firstPlan] = plans
  const planLink = firstPlan && (
    <ButtonLink
      label={t('family.seePlan', { count: plans.length })}
      onPress={() =>
        plans.length > 1
          ? navigation.navigate('EventDetail', { eventId: entry.id, isFamilyView: true })
          : navigation.navigate('PublishedPlan', { meetingId: firstPlan.id })
      }
    />
  )
  return (
    <Card isRaised={isRaised}>
      <RowAgendaEntry entry={entry} showsReplyBy={!rsvp} />
      {firstPlan && <BarTimeline blocks={plans.flatMap(({ blocks }) => blocks)} />}
      {!rsvp && <InputAnswer onChange={saveAnswer} value={undefined} />}
      {(rsvp || planLink) && (
        <Row flexWrap gap={0} style={styles.footer}>
          {rsvp && <ButtonRsvpSummary onPress={editRsvp} rsvp={rsvp} />}
          <Row flexWrap gap={16} justifyContent="flex-end" rowGap={0} style={styles.links}>
            {rsvp?.answer === 'yes' && <ButtonPackingList eventId={entry.id} />}
            {planLink}
          </Row>
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the card's gap and padding.
  footer: { marginBottom: -8, marginTop: -10 },
  links: { flexGrow: 1, flexShrink: 1 },
})
