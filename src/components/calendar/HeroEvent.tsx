import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { convertToLocalTimes } from '../../domain/calendar/eventTimes'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useFormatDens } from '../dens/useFormatDens'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import ScreenHero from '../layout/ScreenHero'
import TagUnsent from '../sync/TagUnsent'
import { EVENT_TYPE_STYLES } from './eventTypeStyles'
import { entryStyles } from './RowEntry'
import { useFormatEventTimes } from './useFormatEventTimes'

type Props = { card?: React.ReactNode; event: CalendarEvent }

export default function HeroEvent(props: Props): React.ReactElement {
  const { card, event } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const formatEventTimes = useFormatEventTimes()
  const { startDate } = convertToLocalTimes(event, useAppSelector(selectTimeZone))
  return (
    <ScreenHero card={card}>
      <Row flexWrap>
        <HeroTitle
          style={[layoutStyles.shrink, event.canceledAt !== null && entryStyles.canceledTitle]}
          title={event.title}
        />
        <Tag
          label={t(`calendar.eventTypes.${event.type}`)}
          tone={EVENT_TYPE_STYLES[event.type].tone}
        />
      </Row>
      <HeroDetail icon={Clock} text={formatEventTimes(event)} />
      {event.location !== '' && <HeroDetail icon={MapPin} text={event.location} />}
      {event.denIds.length > 0 && (
        <HeroDetail icon={Users} text={formatDens(event.denIds, startDate)} />
      )}
      <TagUnsent recordIds={[event.id]} />
    </ScreenHero>
  )
}
