import { convertToLocalTimes, type EventTimes } from '../../domain/calendar/eventTimes'
import type { EventType } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { EVENT_TYPE_STYLES } from '../calendar/eventTypeStyles'
import TileDate from '../kit/TileDate'

type Props = { times: EventTimes; type: EventType }

export default function TileEventStart(props: Props): React.ReactElement {
  const { startDate } = convertToLocalTimes(props.times, useAppSelector(selectTimeZone))
  return (
    <TileDate caption="shortMonth" date={startDate} tone={EVENT_TYPE_STYLES[props.type].tone} />
  )
}
