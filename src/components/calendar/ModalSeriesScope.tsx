import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { convertToLocalTimes, type EventTimes } from '../../domain/calendar/eventTimes'
import type { FollowingEvent } from '../../domain/calendar/series'
import { joinDetails } from '../../domain/text'
import type { Event } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { toggleSelection } from '../forms/toggleSelection'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'
import { useListDateWarnings } from './useListDateWarnings'

type SeriesAction =
  | { kind: 'delete' }
  /** `newTimes` has an entry for the id of each event that the edit moves. */
  | { kind: 'edit'; newTimes: ReadonlyMap<string, EventTimes> }

type Props = {
  action: SeriesAction
  event: Event
  following: readonly FollowingEvent[]
  onClose: CloseSheet<Event[]>
}

/** Previews "This and following". Its result is the following events that the action includes. */
export default function ModalSeriesScope(props: Props): React.ReactElement {
  const { action, event: firstEvent, following, onClose } = props
  const { t } = useTranslation()
  const formatEventTimes = useFormatEventTimes()
  const listDateWarnings = useListDateWarnings()
  const timeZone = useAppSelector(selectTimeZone)
  const [checkedEvents, setCheckedEvents] = useState(() =>
    following.filter(({ exception }) => !exception).map(({ event }) => event),
  )

  function describeTimes(event: Event, isChecked: boolean): { change: string; title: string } {
    const newTimes = isChecked && action.kind === 'edit' && action.newTimes.get(event.id)
    const times = formatEventTimes(event)
    if (!newTimes) {
      return { change: '', title: times }
    }
    // Without a location, because the series' own events still occupy their previous dates.
    const [warning] = listDateWarnings({ ...convertToLocalTimes(newTimes, timeZone), location: '' })
    return {
      change: joinDetails(warning, t('calendar.series.previousTimes', { times })),
      title: formatEventTimes(newTimes),
    }
  }

  function renderRow({ event, exception }: FollowingEvent): React.ReactElement {
    const isChecked = checkedEvents.includes(event)
    const { change, title } = describeTimes(event, isChecked)
    return (
      <RowCheckbox
        detail={exception && !isChecked ? t(`calendar.series.exceptions.${exception}`) : change}
        isChecked={isChecked}
        key={event.id}
        onChange={() => setCheckedEvents(toggleSelection(checkedEvents, event))}
        title={title}
      />
    )
  }

  const firstRow = describeTimes(firstEvent, true)
  return (
    <ModalSheet
      footer={
        <>
          <ButtonAction
            isDisabled={checkedEvents.length === 0}
            label={t('calendar.series.thisAndFollowing', { total: checkedEvents.length + 1 })}
            onPress={() => onClose(checkedEvents)}
            variant={action.kind === 'delete' ? 'danger' : 'primary'}
          />
          <ButtonAction
            label={t('calendar.series.thisEvent')}
            onPress={() => onClose([])}
            variant="tonal"
          />
        </>
      }
      onDismiss={onClose}
      title={t(`calendar.series.${action.kind}Title`)}>
      <View style={sheetStyles.rows}>
        <RowItem
          detail={joinDetails(t('calendar.series.firstEvent'), firstRow.change)}
          leading={<TileIcon icon={CalendarIcon} size={24} />}
          title={firstRow.title}
        />
        {following.map(renderRow)}
      </View>
    </ModalSheet>
  )
}
