import Lock from 'lucide-react-native/icons/lock'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { selectEventChoices } from '../../redux/calendar/calendarSelectors'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import { publishMeeting } from '../../redux/meetings/publishThunks'
import InputDens from '../dens/InputDens'
import { useFormatDens } from '../dens/useFormatDens'
import AppText from '../kit/AppText'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import ModalSheet from '../sheets/ModalSheet'
import InputPlanEvent from './InputPlanEvent'
import PlanTimeline from './PlanTimeline'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { meeting: ResolvedMeeting; onClose: () => void }

export default function ModalPublish(props: Props): React.ReactElement {
  const { meeting, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const formatDens = useFormatDens()
  const blocks = useMeetingBlocks(meeting.id)
  const events = useShallowSelector((state) =>
    meeting.eventId ? [] : selectEventChoices(state, meeting.date, null),
  )
  // An event that starts when this meeting does is probably the same evening.
  const [chosenEventId, setChosenEventId] = useState(
    events.find(
      ({ startDate, startTime }) => startDate === meeting.date && startTime === meeting.startTime,
    )?.id,
  )
  const [denIds, setDenIds] = useState<string[]>([])
  const event = meeting.event ?? events.find(({ id }) => id === chosenEventId)
  const eventId = event?.id ?? null

  function submitForm(): void {
    dispatch(publishMeeting(meeting.id, { denIds, eventId }))
    onClose()
  }

  return (
    <ModalSheet
      footer={
        <>
          <AppText align="center" color="textMuted" variant="detail">
            {joinDetails(
              event
                ? t('meetings.publish.planOf', { title: event.title })
                : t('meetings.publish.addsEvent'),
              formatDens(event?.denIds ?? denIds, meeting.date) || t('calendar.wholePack'),
            )}
          </AppText>
          <ButtonAction icon={Send} label={t('meetings.publish.confirm')} onPress={submitForm} />
        </>
      }
      onDismiss={onClose}
      title={t('meetings.publish.previewTitle')}>
      <BannerNotice icon={Lock} message={t('meetings.publish.privacy')} tone="primary" />
      <Row gap={12}>
        <TileDate date={meeting.date} />
        <TextPair detail={formatStandaloneDate(meeting.date, 'long')} title={meeting.title} />
      </Row>
      <PlanTimeline blocks={blocks} startTime={meeting.startTime} />
      <InputPlanEvent
        eventId={eventId}
        events={events}
        onChange={(entry) => setChosenEventId(entry?.id)}
      />
      {!event && <InputDens date={meeting.date} onChange={setDenIds} value={denIds} />}
    </ModalSheet>
  )
}
