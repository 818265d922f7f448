import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import type { PublishedMeeting } from '../../generated/api'
import BarTimeline from '../blocks/BarTimeline'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import Row from '../kit/Row'
import ButtonRsvpSummary from '../responses/ButtonRsvpSummary'
import InputAnswer from '../responses/InputAnswer'
import TagReplyBy from '../responses/TagReplyBy'
import { useOwnRsvp } from '../responses/useOwnRsvp'
import RowAgendaEntry from './RowAgendaEntry'

type Props = { entry: CalendarEntry; isRaised?: boolean; plans: readonly PublishedMeeting[] }

/** An event on Parent home, with its RSVP buttons until the household has answered. */
export default function CardAgendaEntry(props: Props): React.ReactElement {
  const { entry, isRaised, plans } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { editRsvp, rsvp, saveAnswer } = useOwnRsvp(entry.id)
  const summary = !entry.isCanceled && rsvp && <ButtonRsvpSummary onPress={editRsvp} rsvp={rsvp} />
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
      <RowAgendaEntry entry={entry} />
      {firstPlan && <BarTimeline blocks={plans.flatMap(({ blocks }) => blocks)} />}
      {!entry.isCanceled && !rsvp && (
        <>
          <TagReplyBy eventId={entry.id} />
          <InputAnswer onChange={saveAnswer} value={undefined} />
        </>
      )}
      {(summary || planLink) && (
        <Row flexWrap gap={0} style={styles.links}>
          {summary}
          <View style={styles.planLink}>{planLink}</View>
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the card's gap and padding.
  links: { marginBottom: -8, marginTop: -10 },
  planLink: { marginLeft: 'auto' },
})
