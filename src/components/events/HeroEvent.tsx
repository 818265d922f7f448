import Clock from 'lucide-react-native/icons/clock'
import Users from 'lucide-react-native/icons/users'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { convertToLocalTimes } from '../../domain/calendar/eventTimes'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import HeroIllustrated from '../brand/HeroIllustrated'
import { entryStyles } from '../calendar/RowEntry'
import { useFormatDens } from '../dens/useFormatDens'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import TagUnsent from '../sync/TagUnsent'
import LinkLocation from './LinkLocation'

const ILLUSTRATIONS = {
  campout: 'campsite',
  den_meeting: 'signpost',
  derby: 'derby',
  other: 'signpost',
  pack_night: 'medal',
} as const

type Props = { card?: React.ReactNode; event: CalendarEvent; offlineMessage?: string }

export default function HeroEvent(props: Props): React.ReactElement {
  const { event, ...heroProps } = props
  const formatDens = useFormatDens()
  const formatEventTimes = useFormatEventTimes()
  const { startDate } = convertToLocalTimes(event, useAppSelector(selectTimeZone))
  const heading = (
    <>
      <HeroTitle
        style={event.canceledAt !== null && entryStyles.canceledTitle}
        title={event.title}
      />
      <HeroDetail icon={Clock} text={formatEventTimes(event)} />
    </>
  )
  return (
    <HeroIllustrated {...heroProps} heading={heading} illustration={ILLUSTRATIONS[event.type]}>
      {event.denIds.length > 0 && (
        <HeroDetail icon={Users} text={formatDens(event.denIds, startDate)} />
      )}
      {event.location !== '' && <LinkLocation location={event.location} />}
      <TagUnsent recordIds={[event.id]} />
    </HeroIllustrated>
  )
}
