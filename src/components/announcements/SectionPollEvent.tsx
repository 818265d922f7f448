import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'

import { getPollEventId, listWinningOptions } from '../../domain/chat/polls'
import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import type { Poll } from '../../generated/api'
import {
  selectCalendarEvent,
  selectIsCalendarPending,
} from '../../redux/calendar/calendarSelectors'
import { createPollEvent, setPollClosed } from '../../redux/chat/noticeBoardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsParent, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import CardAttachedEvent from './CardAttachedEvent'

type Props = { isOpen: boolean; poll: Poll }

/** A date poll's event or, until it has one, a leader's button for each winning date. */
export default function SectionPollEvent(props: Props): React.ReactElement | null {
  const { isOpen, poll } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const eventId = getPollEventId(useAppSelector(selectPackProfile).id, poll)
  const hasEvent = useAppSelector((state) => selectCalendarEvent(state, eventId) !== undefined)
  const canCreate = useAppSelector(
    (state) => !selectIsParent(state) && !selectIsCalendarPending(state),
  )
  const isOffline = useAppSelector(selectIsOffline)
  const { errorMessage, isPending, runRequest } = useRequest()

  async function scheduleDate(date: LocalDate): Promise<void> {
    if (isOpen) {
      await dispatch(setPollClosed(poll.messageId, true))
    }
    dispatch(createPollEvent(poll.messageId, date))
  }

  if (hasEvent) {
    return <CardAttachedEvent eventId={eventId} />
  }
  return canCreate ? (
    <>
      {listWinningOptions(poll).map((date) => (
        <ButtonAction
          icon={CalendarPlus}
          isCompact
          isDisabled={isOpen && isOffline}
          isLoading={isPending}
          key={date}
          label={t(isOpen ? 'announcements.poll.closeAndSchedule' : 'announcements.poll.schedule', {
            date: formatDate(date, 'monthDay'),
          })}
          onPress={() => runRequest(() => scheduleDate(date))}
          variant={isOpen ? 'tonal' : 'accent'}
        />
      ))}
      <BannerError message={errorMessage} />
    </>
  ) : null
}
