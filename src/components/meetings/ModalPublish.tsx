import Lock from 'lucide-react-native/icons/lock'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import type { Meeting } from '../../generated/api'
import { selectLinkableEvents } from '../../redux/calendar/calendarSelectors'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import {
  addMeetingToCalendar,
  setMeetingPublished,
  updateMeetingDetails,
} from '../../redux/meetings/meetingThunks'
import { formatDens } from '../calendar/formatDens'
import InputEventLink from '../calendar/InputEventLink'
import InputDens from '../forms/InputDens'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import ModalSheet from '../sheets/ModalSheet'
import PlanTimeline from './PlanTimeline'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { meeting: Meeting; onClose: () => void }

export default function ModalPublish(props: Props): React.ReactElement {
  const { meeting, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const blocks = useMeetingBlocks(meeting.id)
  const events = useShallowSelector((state) =>
    meeting.eventId ? [] : selectLinkableEvents(state, meeting.date, null),
  )
  const [eventId, setEventId] = useState(meeting.eventId)
  // An event on the same day may be this meeting, so a second one is not added by default.
  const [isNewEventChecked, setIsNewEventChecked] = useState(events.length === 0)
  const [dens, setDens] = useState<string[]>([])
  const addsEvent = eventId === null && isNewEventChecked

  function publishMeeting(): void {
    dispatch(
      addsEvent ? addMeetingToCalendar(meeting, dens) : updateMeetingDetails(meeting, { eventId }),
    )
    dispatch(setMeetingPublished(meeting, true))
    onClose()
  }

  return (
    <ModalSheet
      footer={
        <>
          {eventId === null && (
            <RowCheckbox
              detail={addsEvent ? formatDens(dens) : undefined}
              isChecked={isNewEventChecked}
              isOutlined
              onChange={setIsNewEventChecked}
              title={t('meetings.publish.addToCalendar')}
            />
          )}
          <ButtonAction
            icon={Send}
            label={t('meetings.publish.confirm')}
            onPress={publishMeeting}
          />
        </>
      }
      onDismiss={onClose}
      title={t('meetings.publish.previewTitle')}>
      <BannerNotice icon={Lock} message={t('meetings.publish.privacy')} tone="primary" />
      <Row gap={12}>
        <TileDate date={meeting.date} />
        <TextPair detail={formatDate(meeting.date, 'long')} title={meeting.title} />
      </Row>
      <PlanTimeline blocks={blocks} startTime={meeting.startTime} />
      <InputEventLink
        eventId={eventId}
        events={events}
        onChange={(event) => setEventId(event?.id ?? null)}
      />
      {addsEvent && <InputDens onChange={setDens} value={dens} />}
    </ModalSheet>
  )
}
